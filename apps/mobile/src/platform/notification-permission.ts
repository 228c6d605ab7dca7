import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { onForegroundChange } from './foreground';

/** `askable` can still show the system's prompt; `denied` can only be changed in its settings. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

const listeners = new Set<() => void>();

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
}

/** Shows the system's prompt, if it may. Call it from a tap, when alerts are first needed. */
export async function askNotificationPermission(): Promise<void> {
  if ((await notificationPermission()) !== 'askable') return;
  // Android shows no prompt until the app has a channel.
  await openChannel('default', 'Threads');
  await requestPermissionsAsync();
  for (const listener of listeners) listener();
}

/** Calls back after a prompt, and on each return to the app, which may be from the settings. */
export function onPermissionChange(listener: () => void): () => void {
  listeners.add(listener);
  const stopWatching = onForegroundChange((inForeground) => inForeground && listener());
  return () => {
    listeners.delete(listener);
    stopWatching();
  };
}

/** Undefined where an app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();

/** On Android, a kind of alert that the user can silence apart from the others. */
export async function openChannel(id: string, name: string): Promise<void> {
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
}
