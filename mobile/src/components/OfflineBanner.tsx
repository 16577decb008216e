import type { ReactNode } from 'react'
import { useWords } from '../i18n'
import { useOnline } from '../lib/connection'
import { makeStyles, space } from '../theme'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

export function OfflineBanner(): ReactNode {
  const styles = useStyles()
  const words = useWords('common')
  if (useOnline()) return null
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="amber" />
      <Text variant="caption" strong color="amber">
        {words.offline}
      </Text>
      <Text variant="caption" color="amber" numberOfLines={1} style={styles.hint}>
        {words.offlineHint}
      </Text>
    </Row>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.lg,
    backgroundColor: colors.amberTint,
  },
  hint: { flexShrink: 1 },
}))
