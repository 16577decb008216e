import {
  byStage,
  CATALOGUE_WORDS,
  formatPrice,
  Tier,
  type BuildingStage,
  type PricedMaterials,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Column, Row } from '../../components/Layout'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useLanguage, useWords } from '../../i18n'
import { makeStyles, radius, space } from '../../theme'

/** They stand on the forest green, which is the same in light and dark. */
const STAGE_INKS: Record<BuildingStage, string> = {
  walls: '#f3d9a4',
  roof: '#f59e7b',
  openings: '#93c5fd',
  floors: '#c5e966',
  ceilings: '#f3f3f5',
  paint: '#d8b4fe',
  fixtures: '#5fdca6',
  garden: '#fbbf24',
}

export function TotalsCard({
  priced,
  onTier,
}: {
  priced: PricedMaterials
  onTier: (tier: Tier) => void
}): ReactNode {
  const styles = useStyles()
  const words = useWords('materials')
  const { tiers } = useWords('common')
  const { stages } = CATALOGUE_WORDS[useLanguage()]
  const shares = byStage(priced.lines)
    .map(({ stage, totalTHB }) => ({
      stage,
      percent: (100 * Number(totalTHB)) / Number(priced.totalTHB),
      ink: { backgroundColor: STAGE_INKS[stage] },
    }))
    .filter(({ percent }) => percent > 0)
  return (
    <Column style={styles.card}>
      <View>
        <Text variant="caption" color="onHeroSoft">
          {words.total}
        </Text>
        <Text variant="figure" color="onHero" testID="materials-total">
          {formatPrice(priced.totalTHB)}
        </Text>
      </View>
      <Row wrap gap="xs" role="radiogroup" style={styles.tiers}>
        {Tier.options.map((tier) => {
          const isChosen = tier === priced.tier
          return (
            <Tap
              key={tier}
              role="radio"
              aria-checked={isChosen}
              onPress={() => isChosen || onTier(tier)}
              style={[styles.tier, isChosen && styles.chosen]}
            >
              <Text variant="caption" align="center" color={isChosen ? 'onLime' : 'onHeroSoft'}>
                {tiers[tier]}
              </Text>
              <Text strong align="center" color={isChosen ? 'onLime' : 'onHero'}>
                {formatPrice(priced.tierTotals[tier])}
              </Text>
            </Tap>
          )
        })}
      </Row>
      <View style={styles.bar}>
        {shares.map(({ stage, percent, ink }) => (
          <View key={stage} style={[ink, { flex: percent }]} />
        ))}
      </View>
      <Row wrap style={styles.legend}>
        {shares.map(({ stage, percent, ink }) => (
          <Row key={stage} gap="xs" style={styles.entry}>
            <View style={[styles.dot, ink]} />
            <Text
              variant="caption"
              color="onHeroSoft"
              style={styles.entry}
            >{`${stages[stage]} ${Math.round(percent) || '<1'}%`}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.lg, borderRadius: radius.sheet, backgroundColor: colors.hero },
  tiers: { padding: space.xs, borderRadius: radius.card, backgroundColor: colors.heroPanel },
  tier: { flexGrow: 1, flexShrink: 1, paddingVertical: 6, borderRadius: radius.tile },
  chosen: { backgroundColor: colors.lime },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    marginTop: space.xs,
    borderRadius: radius.capsule,
    overflow: 'hidden',
  },
  legend: { rowGap: 0, columnGap: space.md },
  entry: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
}))
