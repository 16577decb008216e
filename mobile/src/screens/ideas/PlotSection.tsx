import {
  fitsLand,
  formatQuantity,
  squareWahOf,
  type DesignModel,
  type SmallestPlot,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Line } from '../../components/Line'
import { Section } from '../../components/Section'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { useIdeaSearch } from '../../store/ideaSearch'
import { LandSheet } from './LandSheet'
import { describeLand } from './landWords'
import { PlotDrawing } from './PlotDrawing'

export function PlotSection({
  model,
  plot,
}: {
  model: DesignModel
  plot: SmallestPlot
}): ReactNode {
  const words = useWords('ideas')
  const land = useIdeaSearch((search) => search.land)
  const [measuring, setMeasuring] = useState(false)
  const least = { plotWidthM: plot.widthM, plotDepthM: plot.depthM }
  const drawn = land && 'plotWidthM' in land ? land : least
  const fits = !land || fitsLand(plot, land)
  return (
    <Section
      title={words.land.section}
      action={{
        label: land ? words.land.change : words.land.enter,
        onPress: () => setMeasuring(true),
      }}
    >
      <Card>
        {land && (
          <Tag
            tone={fits ? 'green' : 'red'}
            icon={fits ? 'checkmark' : 'close'}
            label={fits ? words.land.fits : words.land.tooSmall}
          />
        )}
        <PlotDrawing
          model={model}
          width={drawn.plotWidthM}
          depth={drawn.plotDepthM}
          setback={plot.setbackM}
          fits={fits || drawn === least}
        />
        {land && <Line label={words.land.yours} value={describeLand(land, words)} />}
        <Line label={words.facts.plot} value={describeLand(least, words)} />
        <Line
          label={words.land.leastArea}
          value={words.squareWah(formatQuantity(Math.ceil(squareWahOf(plot.areaM2))))}
        />
        {land && drawn === least && (
          <Text variant="caption" color="amber">
            {words.land.approximate}
          </Text>
        )}
        <Text variant="caption" color="faint">
          {words.plotBasis(plot.setbackM)}
        </Text>
      </Card>
      {measuring && <LandSheet onClose={() => setMeasuring(false)} />}
    </Section>
  )
}
