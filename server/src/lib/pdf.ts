import { readFile } from 'node:fs/promises'
import { buffer } from 'node:stream/consumers'
import { breakLines, SARABUN, stackMarks } from './pdfText'

export const PDF_COLOURS = {
  ink: '#16161a',
  faint: '#5c5c68',
  forest: '#004838',
  rule: '#e7e7ec',
  tint: '#e9faf2',
}

export interface TextStyle {
  size?: number
  bold?: boolean
  colour?: string
  align?: 'left' | 'center' | 'right'
}

export interface Column extends TextStyle {
  /** In points. Columns without one share what is left. */
  width?: number
  title?: string
}

const MARGIN = 44
const GAP = 10
// Sarabun's stacked marks need this much of a line.
const LINE_HEIGHT = 1.7
const ALIGNMENT = { left: 0, center: 0.5, right: 1 }

/** An A4 document written from top to bottom. Draw anything else on `doc`, and move `y` past it. */
export class PdfWriter {
  readonly left = MARGIN
  readonly width: number
  y = MARGIN

  constructor(readonly doc: PDFKit.PDFDocument) {
    this.width = doc.page.width - 2 * MARGIN
  }

  newPage(): void {
    this.doc.addPage()
    this.y = MARGIN
  }

  /** Starts a new page unless `height` more fits on this one. Returns whether it did. */
  makeRoom(height: number): boolean {
    const full = this.y + height > this.doc.page.height - 1.4 * MARGIN
    if (full) this.newPage()
    return full
  }

  /** Wrapped text at a fixed place, which leaves `y` alone. Returns its height. */
  textAt(text: string, x: number, y: number, width: number, style: TextStyle = {}): number {
    const { size = 10, colour = PDF_COLOURS.ink, align = 'left' } = style
    const lines = this.linesOf(text, width, style)
    this.doc.fillColor(colour)
    lines.forEach((line, index) => {
      const indent = (width - this.doc.widthOfString(line)) * ALIGNMENT[align]
      const top = y + (index * LINE_HEIGHT + 0.2) * size
      this.doc.text(stackMarks(line), x + indent, top, { lineBreak: false })
    })
    return lines.length * size * LINE_HEIGHT
  }

  paragraph(text: string, style: TextStyle = {}): void {
    for (const line of this.linesOf(text, this.width, style)) this.row([style], [line])
  }

  heading(text: string): void {
    this.y += 12
    this.makeRoom(80)
    this.paragraph(text, { size: 13, bold: true, colour: PDF_COLOURS.forest })
  }

  rule(colour = PDF_COLOURS.rule): void {
    this.doc.rect(this.left, this.y + 4, this.width, 0.6).fill(colour)
    this.y += 8
  }

  row(columns: Column[], cells: string[], onNewPage?: () => void): void {
    const fixed = columns.reduce((sum, { width = 0 }) => sum + width + GAP, -GAP)
    const share = (this.width - fixed) / columns.filter(({ width }) => !width).length
    const heights = columns.map((column, index) => {
      const lines = this.linesOf(cells[index], column.width ?? share, column)
      return lines.length * (column.size ?? 10) * LINE_HEIGHT
    })
    if (this.makeRoom(Math.max(...heights))) onNewPage?.()
    let x = this.left
    columns.forEach((column, index) => {
      this.textAt(cells[index], x, this.y, column.width ?? share, column)
      x += (column.width ?? share) + GAP
    })
    this.y += Math.max(...heights)
  }

  /** The titles repeat on every page that the table reaches. */
  table(columns: Column[], rows: string[][]): void {
    const titles = (): void => {
      this.row(
        columns.map((column) => ({ ...column, size: 9, bold: true, colour: PDF_COLOURS.faint })),
        columns.map(({ title = '' }) => title),
      )
      this.rule(PDF_COLOURS.forest)
    }
    this.makeRoom(60)
    titles()
    for (const cells of rows) {
      this.row(columns, cells, titles)
      this.rule()
    }
  }

  private linesOf(text: string, width: number, { size = 10, bold }: TextStyle): string[] {
    this.doc.font(bold ? 'bold' : 'regular').fontSize(size)
    return breakLines(text, (line) => this.doc.widthOfString(line) <= width)
  }
}

/** Reading a font's tables takes longer than writing a page, so every document shares them. */
async function openFonts(): Promise<Record<keyof typeof SARABUN, unknown>> {
  const { create } = await import('fontkit')
  return {
    regular: create(await readFile(SARABUN.regular)),
    bold: create(await readFile(SARABUN.bold)),
  }
}

let fonts: ReturnType<typeof openFonts> | undefined

/** Every page's foot carries `title` and the page number. */
export async function writePdf(
  title: string,
  write: (pdf: PdfWriter) => void | Promise<void>,
): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit')
  const doc = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, info: { Title: title } })
  // pdfkit takes an opened font, which its published types leave out.
  for (const [name, font] of Object.entries(await (fonts ??= openFonts())))
    doc.registerFont(name, font as never)
  const pdf = new PdfWriter(doc)
  await write(pdf)
  const { count } = doc.bufferedPageRange()
  const foot = { size: 8, colour: PDF_COLOURS.faint }
  for (let page = 0; page < count; page++) {
    const y = doc.switchToPage(page).height - MARGIN
    pdf.textAt(title, pdf.left, y, pdf.width - 60, foot)
    pdf.textAt(`${page + 1} / ${count}`, pdf.left, y, pdf.width, { ...foot, align: 'right' })
  }
  doc.end()
  return buffer(doc)
}
