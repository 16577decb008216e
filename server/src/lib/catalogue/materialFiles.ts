import {
  bangkokDay,
  byStage,
  CATALOGUE_WORDS,
  formatBaht,
  formatDay,
  formatQuantity,
  isCounted,
  unitLabel,
  type Language,
  type MaterialLine,
  type PricedMaterials,
} from '@saoek/domain'
import { en } from '../../i18n/catalogue/en'
import { th } from '../../i18n/catalogue/th'
import { PDF_COLOURS, writePdf, type Column } from '../pdf'
import { BYTE_ORDER_MARK, writeCsv } from '../spreadsheet'

export interface MaterialDocument extends PricedMaterials {
  name: string
  language: Language
  skuOf: (line: MaterialLine) => string
}

const WORDS = { en: en.materialFile, th: th.materialFile }

export function materialsCsv({ lines, totalTHB, language, skuOf }: MaterialDocument): string {
  const { stages, lineStates, scopeTitle, scope } = CATALOGUE_WORDS[language]
  const { columns, total } = WORDS[language]
  const rows = lines
    .filter(({ included }) => included)
    .map((line) => [
      stages[line.group],
      skuOf(line),
      line.name,
      String(line.qty),
      unitLabel(line.unit, language),
      line.unitPrice ?? '',
      isCounted(line) ? line.totalTHB : '',
      line.basis,
      line.state ? lineStates[line.state] : '',
    ])
  return (
    BYTE_ORDER_MARK +
    writeCsv([
      Object.values(columns),
      ...rows,
      ['', '', total, '', '', '', totalTHB, scope, scopeTitle],
    ])
  )
}

export function materialsPdf({
  name,
  tier,
  lines,
  totalTHB,
  language,
  skuOf,
}: MaterialDocument): Promise<Buffer> {
  const { stages, lineStates, scopeTitle, scope } = CATALOGUE_WORDS[language]
  const words = WORDS[language]
  const faint = { size: 9, colour: PDF_COLOURS.faint }
  const columns: Column[] = [
    { title: words.columns.name, size: 9 },
    { title: words.columns.basis, ...faint, size: 8, width: 130 },
    ...[words.columns.qty, words.columns.price, words.columns.total].map((title): Column => ({
      title,
      size: 9,
      width: 56,
      align: 'right',
    })),
  ]
  const cellsOf = (line: MaterialLine): string[] => [
    [line.name, skuOf(line), line.state && lineStates[line.state]].filter(Boolean).join('\n'),
    line.basis,
    `${formatQuantity(line.qty)} ${unitLabel(line.unit, language, line.qty)}`,
    line.unitPrice ? formatBaht(line.unitPrice) : '–',
    isCounted(line) ? formatBaht(line.totalTHB) : '–',
  ]
  return writePdf(name, (pdf) => {
    pdf.paragraph(name, { size: 18, bold: true, colour: PDF_COLOURS.forest })
    pdf.paragraph(
      `Saoek · ${words.pricedOn(words.tiers[tier], formatDay(bangkokDay(new Date()), language))}`,
      faint,
    )
    pdf.rule()
    pdf.row(
      [
        { size: 13, bold: true },
        { size: 13, bold: true, align: 'right' },
      ],
      [words.total, formatBaht(totalTHB)],
    )
    pdf.paragraph(scopeTitle, { size: 9, bold: true })
    pdf.paragraph(scope, faint)
    for (const stage of byStage(lines.filter(({ included }) => included))) {
      pdf.heading(`${stages[stage.stage]} · ${formatBaht(stage.totalTHB)}`)
      pdf.table(columns, stage.lines.map(cellsOf))
    }
  })
}
