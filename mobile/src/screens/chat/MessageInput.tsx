import { groupDigits, LIMITS } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, TextInput, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Row } from '../../components/Layout'
import { RoundButton } from '../../components/RoundButton'
import { useFieldStyles } from '../../components/TextField'
import { UploadProgress } from '../../components/UploadField'
import { queueMessage, queuePhoto } from '../../hooks/outbox'
import { useUploads } from '../../hooks/uploads'
import { useWords } from '../../i18n'
import { useMessageDrafts } from '../../store/drafts'
import { radius, TARGET, useTheme } from '../../theme'

export function MessageInput({ threadId }: { threadId: string }): ReactNode {
  const field = useFieldStyles()
  const words = useWords('chat')
  const { upload } = useWords('common')
  const { colors } = useTheme()
  const typed = useMessageDrafts((drafts) => drafts[threadId] ?? '')
  const uploads = useUploads('photo', (file) => queuePhoto(threadId, file))
  const tooLong = typed.trim().length > LIMITS.messageLength
  const type = (text: string): void => useMessageDrafts.setState({ [threadId]: text || undefined })

  function send(): void {
    queueMessage(threadId, typed.trim())
    type('')
  }

  return (
    <>
      <UploadProgress uploads={uploads} />
      {tooLong && <Banner tone="red" message={words.tooLong(groupDigits(LIMITS.messageLength))} />}
      <Row gap="none" style={styles.row}>
        {!typed && (
          <RoundButton
            variant="bare"
            icon="camera-outline"
            label={upload.camera}
            onPress={() => uploads.pick('camera', 1)}
          />
        )}
        <RoundButton
          variant="bare"
          icon="image-outline"
          label={words.attach}
          onPress={() => uploads.pick('library', LIMITS.photosPerForm)}
        />
        <View style={[field.box, styles.box]}>
          <TextInput
            multiline
            // A phone's input grows by itself, and a browser's must be told its rows.
            numberOfLines={
              Platform.OS === 'web'
                ? Math.min(4, typed.split('\n').length + Math.floor(typed.length / 30))
                : undefined
            }
            aria-label={words.message}
            placeholder={words.message}
            placeholderTextColor={colors.faint}
            value={typed}
            onChangeText={type}
            style={[field.input, styles.input]}
          />
        </View>
        <RoundButton
          variant="filled"
          icon="arrow-up"
          label={words.send}
          disabled={!typed.trim() || tooLong}
          onPress={send}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginLeft: -10 },
  box: { flex: 1, minHeight: TARGET, marginRight: 8, borderRadius: radius.sheet },
  input: { maxHeight: 120 },
})
