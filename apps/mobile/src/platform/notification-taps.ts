import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

/**
 * Gives the `path` in a tapped notification's data. A tap that came while nobody listened, such as
 * the one that started the app, is given at once, and only once.
 */
export function onNotificationTap(open: (path: string) => void): () => void {
  function take(response: NotificationResponse | null) {
    if (!response) return;
    clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') open(path);
  }
  const subscription = addNotificationResponseReceivedListener(take);
  take(getLastNotificationResponse());
  return () => subscription.remove();
}
