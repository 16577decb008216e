const MEGABYTE = 1024 * 1024

export const LIMITS = {
  jsonBytes: MEGABYTE,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 110_000_000,
  designFileBytes: 50 * MEGABYTE,
  importBytes: 20 * MEGABYTE,
  importRows: 50_000,
  cartLines: 300,
  quantity: 100_000,
  messageLength: 4_000,
  searchLength: 200,
  photosPerForm: 10,
} as const
