import type { ReactNode } from 'react'
import { Icon } from '../../components/Icon'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useFieldStyles } from '../../components/TextField'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { makeStyles } from '../../theme'

/** Looks like a search box, and opens the screen that has one. */
export function SearchDoor({ q }: { q?: string }): ReactNode {
  const { label } = useWords('shop').search
  const stack = useStack()
  return (
    <Tap
      label={q ? `${label}: ${q}` : label}
      onPress={() => stack.push('ProductSearch', q ? { q } : undefined)}
      style={[useFieldStyles().box, useStyles().box]}
    >
      <Icon name="search-outline" size={19} color="faint" />
      <Text variant="input" color={q ? 'text' : 'faint'} numberOfLines={1} grow>
        {q || label}
      </Text>
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  box: { minHeight: 46, borderColor: colors.skeleton },
}))
