import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'
import Toast from 'react-native-toast-message'

export interface ToastAction {
  label: string
  onPress: () => void
}

export type ToastKind = 'done' | 'problem' | 'note'

const BUZZES: Partial<Record<ToastKind, NotificationFeedbackType>> = {
  done: NotificationFeedbackType.Success,
  problem: NotificationFeedbackType.Error,
}

function toaster(kind: ToastKind): (message: string, action?: ToastAction) => void {
  return (message, action) => {
    if (BUZZES[kind]) void notificationAsync(BUZZES[kind])
    const visibilityTime = action || kind === 'problem' ? 5000 : 2500
    // A sheet that closes in the same moment would take its toast with it.
    setTimeout(
      () => Toast.show({ type: kind, text1: message, props: { action }, visibilityTime }),
      50,
    )
  }
}

export const toast = { done: toaster('done'), problem: toaster('problem'), note: toaster('note') }

/** The light touch that confirms a tick, a save or a step. */
export function tick(): void {
  void selectionAsync()
}
