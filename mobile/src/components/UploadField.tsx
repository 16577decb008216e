import { LIMITS, type StoredFile } from '@saoek/domain'
import { useEffect, useRef, type ReactNode } from 'react'
import { Linking, Platform } from 'react-native'
import { storeFile, useUploads, type Uploads, type UploadPurpose } from '../hooks/uploads'
import { useWords } from '../i18n'
import { Attachments } from './Attachments'
import { Banner } from './Banner'
import { Button } from './Button'
import { Labelled, type LabelledProps } from './Labelled'
import { Column, Row } from './Layout'
import { ProgressBar } from './ProgressBar'
import { RoundButton } from './RoundButton'
import { Text } from './Text'

export interface UploadFieldProps extends LabelledProps {
  files: StoredFile[]
  onChange: (files: StoredFile[]) => void
  /** Tells the form to hold its submit button while a file is on its way. */
  onBusyChange?: (busy: boolean) => void
  purpose?: UploadPurpose
  most?: number
}

/** Files on their way, those that failed, and a permission that was denied. */
export function UploadProgress({ uploads }: { uploads: Uploads }): ReactNode {
  const words = useWords('common')
  const settings = { label: words.upload.openSettings, onPress: () => void Linking.openSettings() }
  return (
    <>
      {uploads.pending.map((upload) => (
        <Row key={upload.key}>
          <Column gap="xs" grow>
            {upload.problem ? (
              <Text variant="caption" color="red" role="alert">
                {upload.problem}
              </Text>
            ) : (
              <>
                <Text variant="caption" color="second" numberOfLines={1}>
                  {upload.file.name}
                </Text>
                <ProgressBar
                  percent={upload.share * 100}
                  label={words.upload.sending(upload.file.name)}
                />
              </>
            )}
          </Column>
          {upload.canRetry && (
            <RoundButton icon="refresh" label={words.retry} onPress={() => uploads.retry(upload)} />
          )}
          {!!upload.problem && (
            <RoundButton
              icon="close"
              label={words.removeNamed(upload.file.name)}
              onPress={() => uploads.drop(upload)}
            />
          )}
        </Row>
      ))}
      {uploads.denied && (
        <Banner
          tone="amber"
          message={words.upload[`${uploads.denied}Denied`]}
          action={Platform.OS === 'web' ? undefined : settings}
        />
      )}
    </>
  )
}

/** Photos or files for a form, each uploaded as soon as it is picked. */
export function UploadField({
  files,
  onChange,
  onBusyChange,
  purpose = 'photo',
  most = LIMITS.photosPerForm,
  ...labelled
}: UploadFieldProps): ReactNode {
  const { upload: words } = useWords('common')
  // An upload ends renders after it began, and must add to the files as they are by then.
  const latest = useRef({ files, onChange })
  useEffect(() => {
    latest.current = { files, onChange }
  })
  const uploads = useUploads(purpose, async (picked, onProgress) => {
    const file = await storeFile(purpose, picked, onProgress)
    latest.current.files = [...latest.current.files, file]
    latest.current.onChange(latest.current.files)
  })
  useEffect(() => onBusyChange?.(uploads.sending > 0), [onBusyChange, uploads.sending])
  const room = most - files.length - uploads.sending
  const small = { small: true, variant: 'outlined', disabled: room <= 0 } as const
  return (
    <Labelled {...labelled}>
      <Column gap="sm">
        <Attachments
          files={files}
          onRemove={(gone) => onChange(files.filter((file) => file.id !== gone.id))}
        />
        <UploadProgress uploads={uploads} />
        <Row wrap>
          {purpose === 'design' ? (
            <Button
              {...small}
              icon="attach-outline"
              label={words.file}
              onPress={() => uploads.pick('files', room)}
            />
          ) : (
            <>
              <Button
                {...small}
                icon="images-outline"
                label={words.choose}
                onPress={() => uploads.pick('library', room)}
              />
              <Button
                {...small}
                icon="camera-outline"
                label={words.camera}
                onPress={() => uploads.pick('camera', room)}
              />
            </>
          )}
        </Row>
      </Column>
    </Labelled>
  )
}
