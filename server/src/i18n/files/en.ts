export const en = {
  refusals: {
    file_required: 'Attach one file',
    file_too_large: (name: string, megabytes: number): string =>
      `“${name}” is larger than ${megabytes} MB`,
    photo_too_large: (name: string, megapixels: number): string =>
      `“${name}” has more than ${megapixels} megapixels`,
    file_damaged: (name: string): string => `“${name}” is cut short or damaged`,
    file_mislabelled: (name: string): string => `“${name}” is not the kind of file its name says`,
    file_kind_refused: (name: string, kinds: string): string =>
      `“${name}” cannot be used here. Send one of: ${kinds}`,
    file_not_found: 'An attached file could not be found. Attach it again',
    link_expired: 'This link has expired. Open the file from the app again',
  },
}
