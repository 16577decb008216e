import { RewardForm, type Reward } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FieldRow } from '../../components/FieldRow'
import { FormText, FormToggle } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { FormUploads } from '../../components/FormUploads'
import { Icon } from '../../components/Icon'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useCheckedForm } from '../../hooks/forms'
import { useRewards, useStoreReward } from '../../hooks/rewards'
import { useWords } from '../../i18n'
import { RewardCard } from './RewardCards'

const BLANK = { nameTh: '', nameEn: '', costPoints: '', stock: '', active: true, pictureIds: [] }

function RewardSheet({ reward, onClose }: { reward?: Reward; onClose: () => void }): ReactNode {
  const { desk: words } = useWords('points')
  const [uploading, setUploading] = useState(false)
  const before =
    reward && RewardForm.parse({ ...reward, pictureIds: reward.pictures.map(({ id }) => id) })
  const form = useCheckedForm(RewardForm, before ?? BLANK)
  const { control } = form
  return (
    <FormSheet
      title={reward ? words.edit : words.add}
      form={form}
      change={useStoreReward(reward?.id, before ?? {})}
      waiting={uploading}
      onClose={onClose}
    >
      <FormText control={control} name="nameTh" label={words.nameTh} />
      <FormText control={control} name="nameEn" label={words.nameEn} />
      <FieldRow>
        <FormText control={control} name="costPoints" label={words.cost} inputMode="numeric" />
        <FormText control={control} name="stock" label={words.stock} inputMode="numeric" />
      </FieldRow>
      <FormUploads
        control={control}
        name="pictureIds"
        label={words.picture}
        purpose="public"
        most={1}
        initial={reward?.pictures}
        optional
        onBusyChange={setUploading}
      />
      <FormToggle control={control} name="active" label={words.active} />
    </FormSheet>
  )
}

export function RewardEditorScreen(): ReactNode {
  const words = useWords('points')
  const [edited, setEdited] = useState<{ reward?: Reward }>()
  return (
    <>
      <ListPage
        title={words.desk.rewards}
        query={useRewards('all')}
        skeleton={<RecordsSkeleton square={64} />}
        renderItem={(reward) => (
          <RewardCard
            reward={reward}
            trailing={<Icon name="create-outline" color="green" />}
            onPress={() => setEdited({ reward })}
          />
        )}
        empty={<Notice icon="gift-outline" title={words.noRewards} body={words.desk.addFirst} />}
        footer={<Button icon="add" label={words.desk.add} onPress={() => setEdited({})} />}
      />
      {edited && <RewardSheet reward={edited.reward} onClose={() => setEdited(undefined)} />}
    </>
  )
}
