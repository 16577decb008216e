import { getDocumentAsync } from 'expo-document-picker'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'

export interface PickedFile {
  uri: string
  name: string
  contentType?: string
  bytes?: number
}

export type PhotoSource = 'camera' | 'library'

const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, open: launchCameraAsync },
  library: { ask: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
}

export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<PickedFile[] | 'denied'> {
  const { ask, open } = SOURCES[source]
  if (!(await ask()).granted) return 'denied'
  const { assets } = await open({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    quality: 0.8,
  })
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    contentType: mimeType,
    bytes: fileSize,
  }))
}

export async function pickDocuments(multiple = false): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false })
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    contentType: mimeType,
    bytes: size,
  }))
}

/** The server reads no HEIC, which iPhones save, so the phone makes a JPEG of it. */
export async function inReadableFormat(file: PickedFile): Promise<PickedFile> {
  if (!/^image\/hei[cf]/.test(file.contentType ?? '')) return file
  const image = await ImageManipulator.manipulate(file.uri).renderAsync()
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  return { uri, name: file.name.replace(/\.\w+$/, '.jpg'), contentType: 'image/jpeg' }
}
