import type { NotificationPermission } from './notification-permission';
import { reportPrompt } from './permission-changes';

export { onPermissionChange } from './permission-changes';

/** Safari on iOS has notifications only for an app on the home screen. */
export async function notificationPermission(): Promise<NotificationPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

export async function askNotificationPermission(): Promise<void> {
  if ((await notificationPermission()) !== 'askable') return;
  await Notification.requestPermission();
  reportPrompt();
}

export const openNotificationSettings = undefined;
