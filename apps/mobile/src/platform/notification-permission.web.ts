import { onForegroundChange } from './foreground';
import type { NotificationPermission } from './notification-permission';

const listeners = new Set<() => void>();

/** Safari on iOS has notifications only for an app on the home screen. */
export async function notificationPermission(): Promise<NotificationPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

export async function askNotificationPermission(): Promise<void> {
  if ((await notificationPermission()) !== 'askable') return;
  await Notification.requestPermission();
  for (const listener of listeners) listener();
}

export function onPermissionChange(listener: () => void): () => void {
  listeners.add(listener);
  const stopWatching = onForegroundChange((inForeground) => inForeground && listener());
  return () => {
    listeners.delete(listener);
    stopWatching();
  };
}

export const openNotificationSettings = undefined;
