import {
  deedAreaOf,
  deedAreaToM2,
  PlotSide,
  typedNumber,
  wholeNumber,
  type Land,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FieldRow } from '../../components/FieldRow'
import { FormText } from '../../components/FormFields'
import { Segments } from '../../components/Segments'
import { Sheet } from '../../components/Sheet'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'
import { useIdeaSearch } from '../../store/ideaSearch'

const blankAsZero = z.string().transform((typed): string | number => typed.trim() || 0)

const Sides = z.object({ plotWidthM: PlotSide, plotDepthM: PlotSide })
const Deed = z.object({
  rai: blankAsZero.pipe(wholeNumber({ min: 0, max: 10_000 })),
  ngan: blankAsZero.pipe(wholeNumber({ min: 0, max: 1000 })),
  squareWah: blankAsZero.pipe(typedNumber({ min: 0, max: 100_000 })),
})

function deedAsTyped(land: Land | null): z.input<typeof Deed> {
  const { rai, ngan, squareWah } = deedAreaOf(land && 'plotAreaM2' in land ? land.plotAreaM2 : 0)
  return { rai: String(rai || ''), ngan: String(ngan || ''), squareWah: String(squareWah || '') }
}

export function LandSheet({
  narrowsList,
  onClose,
}: {
  narrowsList?: boolean
  onClose: () => void
}): ReactNode {
  const { land: words } = useWords('ideas')
  const { save } = useWords('common')
  const land = useIdeaSearch((search) => search.land)
  const [way, setWay] = useState<'sides' | 'deed'>(land && 'plotAreaM2' in land ? 'deed' : 'sides')
  const sides = useCheckedForm(Sides, { plotWidthM: '', plotDepthM: '', ...land })
  const deed = useCheckedForm(Deed, deedAsTyped(land))

  function remember(measured: Land | null): void {
    useIdeaSearch.setState(({ onLand }) => ({
      land: measured,
      onLand: !!measured && (onLand || !!narrowsList),
    }))
    onClose()
  }

  function rememberDeed(area: z.output<typeof Deed>): void {
    const plotAreaM2 = deedAreaToM2(area)
    if (plotAreaM2 > 0) remember({ plotAreaM2 })
    else deed.setError('squareWah', { message: words.noArea })
  }

  const submit = way === 'sides' ? sides.handleSubmit(remember) : deed.handleSubmit(rememberDeed)
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button label={narrowsList ? words.apply : save} onPress={submit} />}
    >
      <Segments options={words.ways} value={way} onChange={setWay} />
      {way === 'sides' ? (
        <FieldRow key="sides">
          <FormText
            control={sides.control}
            name="plotWidthM"
            label={words.width}
            suffix={words.metres}
            inputMode="decimal"
          />
          <FormText
            control={sides.control}
            name="plotDepthM"
            label={words.depth}
            suffix={words.metres}
            inputMode="decimal"
          />
        </FieldRow>
      ) : (
        <FieldRow key="deed">
          {Deed.keyof().options.map((unit) => (
            <FormText
              key={unit}
              control={deed.control}
              name={unit}
              label={words[unit]}
              placeholder="0"
              inputMode="decimal"
            />
          ))}
        </FieldRow>
      )}
      <Banner message={way === 'sides' ? words.assumed : `${words.approximate} ${words.assumed}`} />
      {land && (
        <Button small variant="bareDanger" label={words.forget} onPress={() => remember(null)} />
      )}
    </Sheet>
  )
}
