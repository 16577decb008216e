import type { InboxNotification } from '@saoek/domain'

/** Brings notifications to this phone. It leaves out the types that the person has turned off. */
export interface PushGateway {
  /** Called after each sign-in, once alerts are allowed. */
  register(): Promise<void>
  /** Returns how to stop listening. */
  onReceive(handler: (notification: InboxNotification) => void): () => void
}
