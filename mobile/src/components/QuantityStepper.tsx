import { CartQuantity, LIMITS, messagesIn } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import { useLanguage, useWords } from '../i18n'
import { tick, toast } from '../lib/feedback'
import { makeStyles, radius, TARGET, typeScale } from '../theme'
import { RoundButton } from './RoundButton'

interface QuantityStepperProps {
  /** What is being counted, for a screen reader. */
  name: string
  value: number
  onChange: (qty: number) => void
  /** Given, a typed 0 calls it. */
  onZero?: () => void
}

export function QuantityStepper({
  name,
  value,
  onChange,
  onZero,
}: QuantityStepperProps): ReactNode {
  const styles = useStyles()
  const words = useWords('cart')
  const language = useLanguage()
  const [draft, setDraft] = useState<{ text: string; before: number }>()

  // Each good keystroke counts at once, since a tap on Checkout does not blur the field.
  function write(text: string): void {
    const before = draft?.before ?? value
    setDraft({ text, before })
    const qty = CartQuantity.safeParse(text).data || before
    if (qty !== value) onChange(qty)
  }

  function finish(): void {
    setDraft(undefined)
    if (!draft?.text.trim()) return
    const { data, error } = CartQuantity.safeParse(draft.text, messagesIn(language))
    if (error) toast.problem(error.issues[0].message)
    else if (data === 0) onZero?.()
  }

  function step(by: number): void {
    tick()
    setDraft(undefined)
    onChange(value + by)
  }

  return (
    <View style={styles.capsule}>
      <RoundButton
        variant="bare"
        color="text"
        icon="remove"
        label={words.fewer(name)}
        disabled={value <= 1}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={words.quantityOf(name)}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={9}
        maxFontSizeMultiplier={1.3}
        value={draft?.text ?? String(value)}
        onChangeText={write}
        onBlur={finish}
        style={styles.input}
      />
      <RoundButton
        variant="bare"
        color="text"
        icon="add"
        label={words.more(name)}
        disabled={value >= LIMITS.quantity}
        onPress={() => step(1)}
      />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  input: {
    ...typeScale.button,
    width: 58,
    minHeight: TARGET,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
}))
