import type { Bilingual } from '@saoek/domain'

export const en = {
  refusals: {
    material_list_not_found: 'This list could not be found',
    product_not_found: 'This product is no longer sold',
    compare_too_many: 'Compare up to 4 items',
    compare_too_few: 'Choose at least 2 items to compare',
    compare_mixed: 'Compare materials with materials, and services with services',
    sku_taken: 'Another product has this SKU',
    product_invalid: (field: string, fault: Bilingual): string => `${field}: ${fault.en}`,
    import_unreadable: 'This file cannot be read. Save it as CSV or .xlsx and try again',
    import_open_quote: (row: number): string =>
      `Row ${row} opens a quotation mark that never closes`,
    import_no_header: 'No header row was found. The file needs a column named sku and one more',
    import_empty: 'The file has a header but no products',
    import_too_long: (rows: string): string => `Import up to ${rows} rows at a time`,
    import_invalid: (row: number, column: string, fault: Bilingual): string =>
      `Nothing was imported. Row ${row}, ${column}: ${fault.en}`,
  },
  faults: {
    required: 'A new product needs this',
    skuMissing: 'Every row needs a SKU',
    nameMissing: 'Give a name in Thai or English',
    number: 'Enter a number of 0 or more, such as 1.44',
    size: 'Enter a size, such as 60x60',
    tooManySpecs: 'Use up to 80 specifications',
    kind: 'Write material or service',
    active: 'Write true or false',
    ambiguous:
      'This number can be read two ways. Write it without a thousands separator, and with a point for decimals',
    extraCells:
      'This row has more cells than the header. Put quotation marks round any value with a comma',
    repeatedColumn: 'This column appears twice',
    mangledSku:
      'A spreadsheet seems to have turned this SKU into a number. Format the column as text',
  },
  repeatedSku: (row: number): string => `This SKU is also on row ${row}`,
  materialFile: {
    pricedOn: (tier: string, day: string): string =>
      `Materials list · ${tier} · prices of ${day}, with VAT`,
    tiers: { basic: 'Basic', standard: 'Standard', premium: 'Premium' },
    total: 'Materials total',
    columns: {
      stage: 'Stage',
      sku: 'SKU',
      name: 'Item',
      qty: 'Quantity',
      unit: 'Unit',
      price: 'Unit price',
      total: 'Amount',
      basis: 'Working',
      note: 'Note',
    },
  },
}
