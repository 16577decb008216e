import { IdeaForm, type EditableIdea } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { FetchedForm } from '../../components/FetchedForm'
import { FieldRow } from '../../components/FieldRow'
import { FormChoices, FormText, FormToggle } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { FormUploads } from '../../components/FormUploads'
import { useCheckedForm } from '../../hooks/forms'
import { useEditableIdea, useStoreIdea } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'

const BLANK = {
  category: 'house',
  style: 'modern',
  titleTh: '',
  titleEn: '',
  descriptionTh: '',
  descriptionEn: '',
  published: true,
  areaM2: null,
  bedrooms: null,
  bathrooms: null,
  costMinTHB: null,
  costMaxTHB: null,
} as const

export function IdeaEditor({ idea }: { idea?: EditableIdea }): ReactNode {
  const { editor: words, filters, facts, categories, styles } = useWords('ideas')
  const { squareMetres } = useWords('common')
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(IdeaForm, {
    ...(idea ?? BLANK),
    pictureIds: idea?.photos.map(({ id }) => id) ?? [],
  })
  const { control } = form
  return (
    <FormPage
      title={idea ? words.edit : words.add}
      form={form}
      change={useStoreIdea(idea?.id)}
      waiting={uploading}
    >
      <Card>
        <FormToggle control={control} name="published" label={words.published} />
        {!idea?.fromLibrary && (
          <FormUploads
            control={control}
            name="pictureIds"
            label={words.photos}
            purpose="public"
            initial={idea?.photos}
            onBusyChange={setUploading}
          />
        )}
        <FormText control={control} name="titleTh" label={words.titleTh} />
        <FormText control={control} name="titleEn" label={words.titleEn} />
        <FormText
          control={control}
          name="descriptionTh"
          label={words.descriptionTh}
          multiline
          optional
        />
        <FormText
          control={control}
          name="descriptionEn"
          label={words.descriptionEn}
          multiline
          optional
        />
        <FormChoices control={control} name="style" label={filters.style} options={styles} />
      </Card>
      {idea?.fromLibrary ? (
        <Banner message={words.fromLibrary} />
      ) : (
        <Card>
          <FormChoices
            control={control}
            name="category"
            label={filters.category}
            options={categories}
          />
          <FormText
            control={control}
            name="areaM2"
            label={facts.areaM2}
            suffix={squareMetres}
            inputMode="decimal"
            optional
          />
          <FieldRow>
            <FormText
              control={control}
              name="bedrooms"
              label={facts.bedrooms}
              inputMode="numeric"
              optional
            />
            <FormText
              control={control}
              name="bathrooms"
              label={facts.bathrooms}
              inputMode="numeric"
              optional
            />
          </FieldRow>
          <FieldRow>
            <FormText
              control={control}
              name="costMinTHB"
              label={words.costMin}
              suffix="฿"
              inputMode="decimal"
            />
            <FormText
              control={control}
              name="costMaxTHB"
              label={words.costMax}
              suffix="฿"
              inputMode="decimal"
            />
          </FieldRow>
        </Card>
      )}
    </FormPage>
  )
}

export function EditIdeaScreen({ route }: RouteProps<'EditIdea'>): ReactNode {
  const { editor: words } = useWords('ideas')
  return (
    <FetchedForm title={words.edit} query={useEditableIdea(route.params.id)}>
      {(idea) => <IdeaEditor idea={idea} />}
    </FetchedForm>
  )
}
