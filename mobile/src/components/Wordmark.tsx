import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import mark from '../../assets/mark.png'
import { Row } from './Layout'
import { Text } from './Text'

/** The mark and both spellings of the name, for a forest ground. */
export function Wordmark(): ReactNode {
  return (
    <Row grow accessible role="img" aria-label="Saoek">
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <Text variant="subtitle" color="onHero" allowFontScaling={false}>
        Saoek
      </Text>
      <Text strong color="lime" allowFontScaling={false}>
        เสาเอก
      </Text>
    </Row>
  )
}

// The file keeps the clear border that Android's icon masks need.
const styles = StyleSheet.create({ mark: { width: 56, height: 56, margin: -12 } })
