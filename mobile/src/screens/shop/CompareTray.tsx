import { MOST_COMPARED } from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { Row } from '../../components/Layout'
import { Photo } from '../../components/Photo'
import { RoundButton } from '../../components/RoundButton'
import { useLargeText } from '../../components/useRoom'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { untickProducts, useShop } from '../../store/shop'
import { makeStyles, radius, space } from '../../theme'

export function CompareTray(): ReactNode {
  const styles = useStyles()
  const words = useWords('shop').compare
  const stack = useStack()
  const ticked = useShop((shop) => shop.ticked)
  // Beside large text the pictures would be specks.
  const places = useLargeText() ? 0 : MOST_COMPARED
  return (
    <Row style={styles.tray}>
      <RoundButton
        variant="onHero"
        icon="close"
        label={words.clear}
        onPress={() => untickProducts()}
      />
      <Row gap="xs" grow>
        {Array.from({ length: places }, (_, place) =>
          ticked[place] ? (
            <Photo
              key={ticked[place].id}
              picture={ticked[place].pictures[0]}
              width={40}
              label={ticked[place].name}
              style={styles.place}
            />
          ) : (
            <View key={place} style={styles.place} />
          ),
        )}
      </Row>
      <Button
        small
        variant="lime"
        label={words.open(ticked.length)}
        disabled={ticked.length < 2}
        onPress={() => stack.navigate('Compare')}
      />
    </Row>
  )
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  tray: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  place: {
    flex: 1,
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: 8,
    backgroundColor: colors.heroPanel,
  },
}))
