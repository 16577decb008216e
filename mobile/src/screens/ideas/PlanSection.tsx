import { formatQuantity, type DesignedIdea } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { FloorPlan } from '../../components/FloorPlan'
import { Line } from '../../components/Line'
import { Section } from '../../components/Section'
import { Segments } from '../../components/Segments'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { useContentBox } from '../../theme'

export function PlanSection({
  idea: { model, category, widthM, depthM },
}: {
  idea: DesignedIdea
}): ReactNode {
  const { detail: words, storeys, facts, sides } = useWords('ideas')
  const { width } = useContentBox()
  const [level, setLevel] = useState('0')
  const [mirrored, setMirrored] = useState(false)
  const levels = Object.fromEntries(model.storeys.map((_, index) => [index, storeys[index]]))
  return (
    <Section
      title={words.plan}
      action={{
        label: mirrored ? words.mirrored : words.mirror,
        icon: mirrored ? 'checkmark' : 'swap-horizontal',
        onPress: () => setMirrored(!mirrored),
      }}
    >
      {model.storeys.length > 1 && <Segments options={levels} value={level} onChange={setLevel} />}
      <FloorPlan model={model} level={Number(level)} width={width} mirrored={mirrored} />
      <Line label={facts.size} value={sides(formatQuantity(widthM), formatQuantity(depthM))} />
      <Text variant="caption" color="faint">
        {category === 'house' ? `${words.planNote} ${words.streetSide}` : words.planNote}
      </Text>
    </Section>
  )
}
