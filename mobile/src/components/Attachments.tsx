import type { StoredFile } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useDownload } from '../hooks/useDownload'
import { useWords } from '../i18n'
import { ORIGIN } from '../lib/origin'
import { makeStyles, radius, space } from '../theme'
import { Icon, IconSquare } from './Icon'
import { Column, Row } from './Layout'
import { Photo } from './Photo'
import { RoundButton } from './RoundButton'
import { Tap } from './Tap'
import { Text } from './Text'
import { Viewer } from './Viewer'

interface AttachmentsProps {
  files: StoredFile[]
  /** The side of a photo's square. */
  side?: number
  onRemove?: (file: StoredFile) => void
}

/** Uploaded photos, which open at full screen, and documents, which download. */
export function Attachments({ files, side = 88, onRemove }: AttachmentsProps): ReactNode {
  const styles = useStyles()
  const words = useWords('common')
  const download = useDownload()
  const [viewing, setViewing] = useState<number>()
  const photos = files.filter((file) => file.contentType.startsWith('image/'))
  const documents = files.filter((file) => !photos.includes(file))
  if (files.length === 0) return null
  return (
    <Column gap="sm">
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <Tap
                label={words.photos.nth(index + 1, photos.length)}
                onPress={() => setViewing(index)}
              >
                <Photo
                  picture={photo}
                  width={side}
                  style={[styles.photo, { width: side, height: side }]}
                />
              </Tap>
              {onRemove && (
                <Tap
                  label={words.removeNamed(photo.name)}
                  onPress={() => onRemove(photo)}
                  style={styles.corner}
                >
                  <View style={styles.cross}>
                    <Icon name="close" size={16} color="onHero" />
                  </View>
                </Tap>
              )}
            </View>
          ))}
        </Row>
      )}
      {documents.map((file) => (
        <Row key={file.id}>
          <Tap
            disabled={download.isPending}
            onPress={() => download.mutate({ address: ORIGIN + file.url, name: file.name })}
            style={styles.document}
          >
            <IconSquare name="document-text-outline" tone="blue" />
            <Text strong grow numberOfLines={2}>
              {file.name}
            </Text>
            <Icon name="download-outline" color="second" />
          </Tap>
          {onRemove && (
            <RoundButton
              variant="bare"
              icon="close"
              label={words.removeNamed(file.name)}
              onPress={() => onRemove(file)}
            />
          )}
        </Row>
      ))}
      {viewing !== undefined && (
        <Viewer
          pictures={photos}
          first={viewing}
          seenWidth={side}
          onClose={() => setViewing(undefined)}
        />
      )}
    </Column>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  photo: { borderRadius: radius.tile },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: radius.capsule, backgroundColor: colors.overPhoto },
  document: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}))
