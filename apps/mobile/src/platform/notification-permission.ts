import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { reportPrompt } from './permission-changes';

export { onPermissionChange } from './permission-changes';

/** `askable` can still show the system's prompt; `denied` can only be changed in its settings. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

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
  reportPrompt();
}

/** Undefined where an app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();

/** On Android, a kind of alert that the user can silence apart from the others. */
export async function openChannel(id: string, name: string): Promise<void> {
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
}
