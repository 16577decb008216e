import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { LIMITS } from '@saoek/domain'
import { useWords } from '../i18n'
import { makeStyles, useTheme } from '../theme'
import { Icon } from './Icon'
import { RoundButton } from './RoundButton'
import { useFieldStyles } from './TextField'

interface SearchBoxProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  label: string
  value: string
  onChangeText: (text: string) => void
  onFocusChange?: (focused: boolean) => void
  ref?: Ref<TextInput>
}

export function SearchBox({ label, onFocusChange, ...input }: SearchBoxProps): ReactNode {
  const field = useFieldStyles()
  const styles = useStyles()
  const words = useWords('common')
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)

  function changeFocus(now: boolean): void {
    setFocused(now)
    onFocusChange?.(now)
  }

  return (
    <View style={[field.box, styles.box, focused && field.focused]}>
      <Icon name="search-outline" size={19} color="faint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.searchLength}
        {...input}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={field.input}
      />
      {!!input.value && (
        <RoundButton
          variant="bare"
          icon="close-circle"
          label={words.clear}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  box: { flexGrow: 1, flexShrink: 1, minHeight: 46, paddingRight: 0, borderColor: colors.skeleton },
}))
