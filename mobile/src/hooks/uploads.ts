import { LIMITS, uploadFile, type StoredFile } from '@saoek/domain'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { addressOf } from '../api/client'
import { ApiFailure, isRefusal } from '../api/failure'
import { sendFile } from '../api/transfer'
import { useWords } from '../i18n'
import { toast } from '../lib/feedback'
import {
  inReadableFormat,
  pickDocuments,
  pickPhotos,
  type PhotoSource,
  type PickedFile,
} from '../lib/pickFiles'

/** A private photo, a picture for everyone to see, or a designer's file. */
export type UploadPurpose = 'photo' | 'public' | 'design'

interface Upload {
  key: string
  file: PickedFile
  /** From 0 to 1. */
  share: number
  problem?: string
  canRetry?: boolean
}

export interface Uploads {
  pending: Upload[]
  /** How many of the pending have not failed. */
  sending: number
  denied?: PhotoSource
  pick: (source: PhotoSource | 'files', most: number) => Promise<void>
  retry: (upload: Upload) => Promise<void>
  drop: (upload: Upload) => void
}

type OnProgress = (share: number) => void

const STALL_MS = 60_000

/** Uploads a file. However slowly it moves it is given time, but one that stands still fails. */
export async function storeFile(
  purpose: UploadPurpose,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<StoredFile> {
  const stall = new AbortController()
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => stall.abort(), STALL_MS)
  let timer = watch()

  function moved(share: number): void {
    clearTimeout(timer)
    timer = watch()
    onProgress(share)
  }

  try {
    return await sendFile(addressOf(uploadFile, { query: { purpose } }), file, moved, stall.signal)
  } catch (error) {
    throw stall.signal.aborted ? new ApiFailure(0) : error
  } finally {
    clearTimeout(timer)
  }
}

/** Picks files and checks their size, then hands each to `take`, which stores or queues it. */
export function useUploads(
  purpose: UploadPurpose,
  take: (file: PickedFile, onProgress: OnProgress) => Promise<void>,
): Uploads {
  const { upload: words } = useWords('common')
  const [pending, setPending] = useState<Upload[]>([])
  const [denied, setDenied] = useState<PhotoSource>()
  const mostBytes = purpose === 'design' ? LIMITS.designFileBytes : LIMITS.photoBytes

  function drop({ key }: Upload): void {
    setPending((all) => all.filter((upload) => upload.key !== key))
  }

  async function send(upload: Upload): Promise<void> {
    const { key, file } = upload
    const show = (state: Partial<Upload>): void =>
      setPending((all) =>
        all.map((one) => (one.key === key ? { key, file, share: 0, ...state } : one)),
      )
    if ((file.bytes ?? 0) > mostBytes)
      return show({ problem: words.tooLarge(file.name, mostBytes / 2 ** 20) })
    show({})
    try {
      await take(await inReadableFormat(file), (share) => show({ share }))
      drop(upload)
    } catch (error) {
      if (error instanceof ApiFailure) show({ problem: error.message, canRetry: !isRefusal(error) })
      else show({ problem: words.unreadable(file.name) })
    }
  }

  async function pick(source: PhotoSource | 'files', most: number): Promise<void> {
    const picked = await (source === 'files' ? pickDocuments(most > 1) : pickPhotos(source, most))
    setDenied(picked === 'denied' ? (source as PhotoSource) : undefined)
    if (picked === 'denied') return
    if (picked.length > most) toast.problem(words.tooMany(most))
    const added = picked.slice(0, most).map((file) => ({ key: randomUUID(), file, share: 0 }))
    setPending((all) => [...all, ...added])
    // One at a time keeps them in the order picked, and suits a weak connection.
    for (const upload of added) await send(upload)
  }

  return {
    pending,
    sending: pending.filter((upload) => !upload.problem).length,
    denied,
    pick,
    retry: send,
    drop,
  }
}
