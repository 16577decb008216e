import { create } from 'zustand'

export interface Question {
  title: string
  body?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

interface DialogState {
  asked: (Question & { answer: (agreed: boolean) => void }) | null
  /** Mounted hosts, innermost last: iOS presents a modal only from the one on top. */
  hosts: string[]
}

export const useDialog = create<DialogState>(() => ({ asked: null, hosts: [] }))

export function confirm(question: Question): Promise<boolean> {
  useDialog.getState().asked?.answer(false)
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useDialog.setState({ asked: null })
      resolve(agreed)
    }
    useDialog.setState({ asked: { ...question, answer } })
  })
}
