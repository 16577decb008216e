import { DesignRequestForm } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { Card } from '../../components/Card'
import { FieldRow } from '../../components/FieldRow'
import { FormChoices, FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { FormUploads } from '../../components/FormUploads'
import { useSubmitDesignRequest } from '../../hooks/designRequests'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { IdeaReference, SavedIdeaChoice } from './IdeaReference'

export function NewDesignRequestScreen({
  route,
  navigation,
}: RouteProps<'NewDesignRequest'>): ReactNode {
  const words = useWords('design')
  const { squareMetres } = useWords('common')
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(DesignRequestForm, {
    scope: 'both',
    ideaId: route.params?.ideaId ?? null,
    sizeM2: '',
    householdSize: '',
    notes: '',
    photoIds: [],
  })
  const { control } = form
  const { value: ideaId, onChange: chooseIdea } = useController({ control, name: 'ideaId' }).field
  return (
    <FormPage
      title={words.request}
      form={form}
      change={useSubmitDesignRequest()}
      waiting={uploading}
      submitLabel={words.submit}
      doneMessage={words.submitted}
      onDone={({ id }) => navigation.replace('DesignRequest', { id })}
    >
      {!!ideaId && <IdeaReference id={ideaId} onRemove={() => chooseIdea(null)} />}
      <Card>
        <FormChoices control={control} name="scope" label={words.scope} options={words.scopes} />
        <FieldRow>
          <FormText
            control={control}
            name="sizeM2"
            label={words.size}
            suffix={squareMetres}
            inputMode="decimal"
          />
          <FormText
            control={control}
            name="householdSize"
            label={words.household}
            suffix={words.people}
            inputMode="numeric"
          />
        </FieldRow>
        <FormText
          control={control}
          name="notes"
          label={words.notes}
          hint={words.notesHint}
          multiline
          optional
        />
        <FormUploads
          control={control}
          name="photoIds"
          label={words.photos}
          hint={words.photosHint}
          optional
          onBusyChange={setUploading}
        />
        {!ideaId && <SavedIdeaChoice onChoose={chooseIdea} />}
      </Card>
    </FormPage>
  )
}
