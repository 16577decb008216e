import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { Platform, TextInput, View, type TextInputProps } from 'react-native'
import { makeStyles, radius, space, typeScale, useTheme } from '../theme'
import { useNextField } from './FieldChain'
import { Labelled, type LabelledProps } from './Labelled'
import { Text } from './Text'

export interface TextFieldProps extends LabelledProps, Omit<TextInputProps, 'style'> {
  /** A unit, or a small control, inside the right edge. */
  suffix?: ReactNode
  ref?: Ref<TextInput | null>
}

export function TextField({
  label,
  hint,
  error,
  optional,
  suffix,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles()
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)
  const own = useRef<TextInput>(null)
  const moveOn = useNextField(own)
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => own.current)
  return (
    <Labelled label={label} hint={hint} error={error} optional={optional}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        <TextInput
          ref={own}
          aria-label={label}
          placeholderTextColor={colors.faint}
          {...(!input.multiline && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: moveOn,
          })}
          {...input}
          onFocus={(event) => {
            setFocused(true)
            input.onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            input.onBlur?.(event)
          }}
          style={[styles.input, input.multiline && styles.tall]}
        />
        {typeof suffix === 'string' ? <Text color="second">{suffix}</Text> : suffix}
      </View>
    </Labelled>
  )
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.green, backgroundColor: colors.greenTint },
  wrong: { borderColor: colors.red, backgroundColor: colors.redTint },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A phone's field grows with its text unasked.
  tall: {
    minHeight: 96,
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}))
