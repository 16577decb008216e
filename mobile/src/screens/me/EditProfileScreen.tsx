import { formatPhone, ProfileForm } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { FormPage } from '../../components/FormPage'
import { useCheckedForm } from '../../hooks/forms'
import { useChangeProfile, useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { ProfileFields } from './ProfileFields'

export function EditProfileScreen(): ReactNode {
  const { me: words } = useWords('account')
  const { displayName, phone, email } = useProfile()
  const form = useCheckedForm(ProfileForm, { displayName, phone: formatPhone(phone) })
  return (
    <FormPage
      title={words.editProfile}
      caption={email ?? undefined}
      captionIcon="mail-outline"
      form={form}
      change={useChangeProfile()}
    >
      <Card>
        <ProfileFields control={form.control} />
      </Card>
    </FormPage>
  )
}
