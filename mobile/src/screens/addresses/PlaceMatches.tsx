import { formatPlace, type ThaiPlace } from '@saoek/domain'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Column } from '../../components/Layout'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { usePlaces } from '../../hooks/addresses'
import { useWords } from '../../i18n'
import { makeStyles, radius, space } from '../../theme'

export function PlaceMatches({
  typed,
  onPick,
}: {
  typed: string
  onPick: (place: ThaiPlace) => void
}): ReactNode {
  const styles = useStyles()
  const words = useWords('addresses')
  const matches = usePlaces(typed)
  if (!matches?.total)
    return (
      <Text variant="caption" color="faint">
        {matches ? words.noMatch : words.find}
      </Text>
    )
  const unlisted = matches.total - matches.items.length
  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
      {matches.items.map((place, index) => (
        <Tap
          key={index}
          label={formatPlace(place)}
          onPress={() => onPick(place)}
          style={[styles.match, index > 0 && styles.ruled]}
        >
          <Column gap="none" grow>
            <Text strong>{place.subdistrict}</Text>
            <Text variant="caption" color="second">{`${place.district} · ${place.province}`}</Text>
          </Column>
          <Text strong color="green">
            {place.postcode}
          </Text>
        </Tap>
      ))}
      {unlisted > 0 && (
        <Text variant="caption" color="second" style={styles.match}>
          {words.moreMatches(unlisted)}
        </Text>
      )}
    </ScrollView>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  // Three and a half rows, so that it plainly scrolls.
  list: { maxHeight: 208, flexGrow: 0, borderRadius: radius.tile, backgroundColor: colors.inset },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.skeleton },
}))
