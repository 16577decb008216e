import { basename, join } from 'node:path'
import { LIBRARY_FOLDER } from '@saoek/content'
import {
  DESIGN_WORDS,
  designBounds,
  formatPrice,
  formatQuantity,
  hasDesign,
  highGlassKey,
  ideaFactLines,
  planLayers,
  Tier,
  type DesignedIdea,
  type Idea,
  type Language,
} from '@saoek/domain'
import sharp from 'sharp'
import { IDEA_WORDS } from '../i18n/ideas'
import { PDF_COLOURS, writePdf, type Column, type PdfWriter } from './pdf'

export const IDEA_PICTURES = join(LIBRARY_FOLDER, 'pictures')

const LABEL_AND_VALUE: Column[] = [{ colour: PDF_COLOURS.faint }, { bold: true, align: 'right' }]
const SMALL_PRINT = { size: 8.5, colour: PDF_COLOURS.faint }
const PICTURE_GAP = 8
const PLAN_HEIGHT = 640
/** Enough to keep the table of facts on one page. */
const FACTS_HEIGHT = 190

async function drawPictures(
  pdf: PdfWriter,
  { imageUrls }: Idea,
  uploadsDir: string,
): Promise<void> {
  const half = (pdf.width - PICTURE_GAP) / 2
  const coverHeight = pdf.width * 0.68
  for (const [index, url] of imageUrls.slice(0, 3).entries()) {
    const file = join(
      url.startsWith('/pictures/ideas/') ? IDEA_PICTURES : uploadsDir,
      basename(url.split('?')[0]),
    )
    const [width, height] = index === 0 ? [pdf.width, coverHeight] : [half, half * 0.75]
    const jpeg = await sharp(file)
      .resize(Math.round(width * 2.2), Math.round(height * 2.2))
      .jpeg()
      .toBuffer()
    const x = pdf.left + (index === 2 ? half + PICTURE_GAP : 0)
    pdf.doc.image(jpeg, x, pdf.y + (index === 0 ? 0 : coverHeight + PICTURE_GAP), { width, height })
  }
  pdf.y += coverHeight + PICTURE_GAP + (imageUrls.length > 1 ? half * 0.75 + PICTURE_GAP : 0)
}

function drawPlan(pdf: PdfWriter, idea: DesignedIdea, level: number, language: Language): void {
  const words = DESIGN_WORDS[language]
  const storey = idea.model.storeys[level]
  const bounds = designBounds(idea.model)
  const scale = Math.min(pdf.width / bounds.width, PLAN_HEIGHT / bounds.depth, 90)
  pdf.makeRoom(bounds.depth * scale + 110)
  pdf.heading(words.storeys[level])
  const left = pdf.left + (pdf.width - bounds.width * scale) / 2 - bounds.x * scale
  const top = pdf.y + 12 - bounds.y * scale
  const { doc } = pdf
  doc.save().translate(left, top).scale(scale).lineCap('square')
  for (const { path, fill, stroke, strokeWidth = 0 } of planLayers(idea.model, level)) {
    if (fill) doc.path(path).fill(fill)
    if (stroke) doc.lineWidth(strokeWidth).path(path).stroke(stroke)
  }
  doc.restore()
  for (const { kind, x, y, width, depth } of storey.rooms.filter((room) => room.kind !== 'stair')) {
    const label = `${words.rooms[kind]}\n${formatQuantity(width)} × ${formatQuantity(depth)}`
    pdf.textAt(label, left + (x + width / 2) * scale - 40, top + (y + depth / 2) * scale - 13, 80, {
      size: 7.5,
      align: 'center',
    })
  }
  pdf.y += bounds.depth * scale + 24
  if (idea.category === 'house')
    pdf.paragraph(IDEA_WORDS[language].pdf.street, { ...SMALL_PRINT, align: 'center' })
  const key = highGlassKey(idea.model, level, words)
  if (key) pdf.paragraph(key, { ...SMALL_PRINT, align: 'center' })
}

export function writeIdeaPdf(idea: Idea, uploadsDir: string, language: Language): Promise<Buffer> {
  const words = { ...DESIGN_WORDS[language], pdf: IDEA_WORDS[language].pdf }
  return writePdf(`${idea.title} · Saoek`, async (pdf) => {
    pdf.paragraph(idea.title, { size: 20, bold: true, colour: PDF_COLOURS.forest })
    pdf.paragraph(`${words.styles[idea.style]} · ${words.categories[idea.category]}`, {
      colour: PDF_COLOURS.faint,
    })
    await drawPictures(pdf, idea, uploadsDir)
    pdf.paragraph(idea.description)
    pdf.makeRoom(FACTS_HEIGHT)
    pdf.heading(words.pdf.facts)
    for (const { label, value } of ideaFactLines(idea, language))
      pdf.row(LABEL_AND_VALUE, [label, value])
    if (idea.smallestPlot) pdf.paragraph(words.plotBasis(idea.smallestPlot.setbackM), SMALL_PRINT)
    pdf.heading(words.pdf.cost)
    if (!hasDesign(idea))
      return pdf.row(LABEL_AND_VALUE, [
        words.pdf.range,
        `${formatPrice(idea.costMinTHB)} – ${formatPrice(idea.costMaxTHB)}`,
      ])

    for (const tier of Tier.options)
      pdf.row(LABEL_AND_VALUE, [words.pdf.tiers[tier], formatPrice(idea.cost.byTier[tier])])
    const costBasis = idea.category === 'house' ? words.houseCostBasis : words.spaceCostBasis
    pdf.paragraph(`${costBasis(formatQuantity(idea.cost.areaM2))}\n${words.concept}`, SMALL_PRINT)
    idea.model.storeys.forEach((_storey, level) => drawPlan(pdf, idea, level, language))
  })
}
