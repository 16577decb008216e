import type { ProfileForm } from '@saoek/domain'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { FormText } from '../../components/FormFields'
import { useWords } from '../../i18n'

export function ProfileFields({
  control,
}: {
  control: Control<ProfileForm, unknown, ProfileForm>
}): ReactNode {
  const words = useWords('account')
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label={words.displayName}
        autoComplete="name"
      />
      <FormText
        control={control}
        name="phone"
        label={words.phone}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  )
}
