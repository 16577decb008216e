import { Children, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Row } from './Layout'

/** Short fields side by side. With large text, each takes a line of its own. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const share = { flexGrow: 1, flexBasis: 88 * useWindowDimensions().fontScale }
  return (
    <Row top wrap gap="md">
      {Children.map(children, (field) => (
        <View style={share}>{field}</View>
      ))}
    </Row>
  )
}
