import { MissingScreen } from '../../screens/home/MissingScreen'
import { EditProfileScreen } from '../../screens/me/EditProfileScreen'
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen'
import type { ScreenTable } from '../screenTable'

export type AccountParams = { EditProfile: undefined; Notifications: undefined; Missing: undefined }

export const accountScreens: ScreenTable<AccountParams> = {
  EditProfile: { component: EditProfileScreen, path: 'me/profile' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  Missing: { component: MissingScreen, path: '*' },
}
