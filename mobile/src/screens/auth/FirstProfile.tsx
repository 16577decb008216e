import { ProfileForm } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FieldChain } from '../../components/FieldChain'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'
import { ProfileFields } from '../me/ProfileFields'

interface FirstProfileProps {
  busy: boolean
  onSubmit: (profile: ProfileForm) => void
  onStartOver: () => void
}

export function FirstProfile({ busy, onSubmit, onStartOver }: FirstProfileProps): ReactNode {
  const { signIn: words } = useWords('account')
  const { control, handleSubmit } = useCheckedForm(ProfileForm, { displayName: '', phone: '' })
  return (
    <FieldChain>
      <ProfileFields control={control} />
      <Button
        label={words.finish}
        busy={busy}
        onPress={handleSubmit((profile) => onSubmit(profile))}
      />
      <Button small variant="bare" label={words.otherAccount} onPress={onStartOver} />
    </FieldChain>
  )
}
