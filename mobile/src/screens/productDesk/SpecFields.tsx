import {
  productCategory,
  readSpecKey,
  specChoices,
  specDefinition,
  specLabel,
  type Specs,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Choices } from '../../components/Choices'
import { RoundButton } from '../../components/RoundButton'
import { TextField } from '../../components/TextField'
import { useLanguage, useWords } from '../../i18n'

interface SpecFieldsProps {
  category: string
  specs: Specs
  errorOf: (key: string) => string | undefined
  onChange: (specs: Specs) => void
}

/** A field for each specification of the category, and for any other. A blank one is dropped. */
export function SpecFields({ category, specs, errorOf, onChange }: SpecFieldsProps): ReactNode {
  const words = useWords('productDesk')
  const language = useLanguage()
  const [newKey, setNewKey] = useState('')
  const keys = new Set([...(productCategory(category)?.specs ?? []), ...Object.keys(specs)])

  function addKey(): void {
    if (newKey.trim()) onChange({ [readSpecKey(newKey.trim())]: '', ...specs })
    setNewKey('')
  }

  function fieldFor(key: string): ReactNode {
    const [definition, choices, value = ''] = [
      specDefinition(key),
      specChoices(category, key),
      specs[key],
    ]
    const shared = {
      label: specLabel(key, language),
      hint: definition?.help[language],
      error: errorOf(key),
      value,
    }
    const write = (typed: string): void => onChange({ ...specs, [key]: typed })
    if (!choices)
      return (
        <TextField
          key={key}
          {...shared}
          suffix={definition?.unit?.[language]}
          inputMode={definition?.type === 'number' ? 'decimal' : 'text'}
          multiline={key.startsWith('includes_')}
          onChangeText={write}
        />
      )
    const options = Object.fromEntries(
      Object.entries(choices).map(([id, label]) => [id, label[language]]),
    )
    if (value) options[value] ??= value
    return (
      <Choices
        key={key}
        {...shared}
        options={options}
        onChange={(chosen) => write(chosen === value ? '' : chosen)}
      />
    )
  }

  return (
    <>
      {[...keys].map(fieldFor)}
      <TextField
        label={words.ownSpec}
        value={newKey}
        maxLength={60}
        onChangeText={setNewKey}
        onSubmitEditing={addKey}
        suffix={
          <RoundButton
            variant="bare"
            icon="add-circle"
            color="green"
            label={words.addSpec}
            onPress={addKey}
          />
        }
      />
    </>
  )
}
