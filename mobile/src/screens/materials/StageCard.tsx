import {
  CATALOGUE_WORDS,
  formatPrice,
  type BuildingStage,
  type ShoppingLine,
  type StageOf,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Icon, IconSquare, type IconName } from '../../components/Icon'
import { Column } from '../../components/Layout'
import { Menu } from '../../components/Menu'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useLargeText } from '../../components/useRoom'
import type { Materials } from '../../hooks/materials'
import { useLanguage, useWords } from '../../i18n'
import { space } from '../../theme'
import { LineRow } from './LineRow'

const ICONS: Record<BuildingStage, IconName> = {
  walls: 'cube-outline',
  roof: 'home-outline',
  openings: 'browsers-outline',
  floors: 'grid-outline',
  ceilings: 'layers-outline',
  paint: 'color-fill-outline',
  fixtures: 'water-outline',
  garden: 'leaf-outline',
}

interface StageCardProps extends StageOf<ShoppingLine> {
  materials: Materials
  roomId: string | undefined
  startsOpen: boolean
  onAdd: (lines: ShoppingLine[]) => void
}

export function StageCard({
  stage,
  lines,
  totalTHB,
  materials,
  roomId,
  startsOpen,
  onAdd,
}: StageCardProps): ReactNode {
  const words = useWords('materials')
  const title = CATALOGUE_WORDS[useLanguage()].stages[stage]
  const [isOpen, setOpen] = useState(startsOpen || lines.some(({ state }) => state))
  const hasMoreToBuy = lines.some(({ toBuy }) => toBuy > 0)
  const progress = hasMoreToBuy
    ? ''
    : lines.some(({ inCart }) => inCart)
      ? words.inCart
      : lines.some(({ bought }) => bought) && words.bought
  const large = useLargeText()
  const total = !roomId && <Text variant="button">{formatPrice(totalTHB)}</Text>
  return (
    <Menu>
      <Tap aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <IconSquare name={ICONS[stage]} />
        <Column gap="none" grow>
          <Text variant="button">{title}</Text>
          <Text variant="caption" color="second">
            {[words.lineCount(lines.length), progress].filter(Boolean).join(' · ')}
          </Text>
          {large && total}
        </Column>
        {!large && total}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="faint" />
      </Tap>
      {isOpen &&
        lines.map((line) => (
          <LineRow
            key={line.key}
            {...materials.source}
            line={line}
            product={materials.pricer.productOf(line.productId)}
            roomId={roomId}
            reselect={materials.reselect}
          />
        ))}
      {isOpen && hasMoreToBuy && !roomId && (
        <Button
          variant="bare"
          icon="cart-outline"
          label={words.addStage}
          spoken={`${words.addStage}: ${title}`}
          onPress={() => onAdd(lines)}
        />
      )}
    </Menu>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})
