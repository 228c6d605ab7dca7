// A phone's notification centre, as far as the app uses it.
interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: number; channelId: string };
}
type Tap = { notification: { request: Request } };

const fresh = () => ({
  permission: { granted: false, canAskAgain: true },
  /** What the user will say to the prompt. */
  allows: true,
  exact: true,
  prompts: 0,
  channels: new Set<string>(),
  scheduled: new Map<string, Request>(),
  shown: [] as Request[],
  /** Null for a build that cannot get one. */
  token: null as string | null,
  badge: 0,
  lastTap: null as Tap | null,
  listeners: new Set<(tap: Tap) => void>(),
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

export function tap(request: Request) {
  const response = (phone.lastTap = { notification: { request } });
  for (const listener of phone.listeners) listener(response);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
let handler;
export const setNotificationHandler = (given) => (handler = given);

/** A push arrives while the app is in front. */
export async function receive(request: Request) {
  if ((await handler.handleNotification({ request })).shouldShowBanner) phone.shown.push(request);
}

export const getExpoPushTokenAsync = async () =>
  phone.token ? { data: phone.token } : Promise.reject(new Error('No "projectId" found.'));
export const unregisterForNotificationsAsync = async () => {};
export const setBadgeCountAsync = async (count: number) => (phone.badge = count);
export const getPresentedNotificationsAsync = async () =>
  phone.shown.map((request) => ({ request }));
export const dismissNotificationAsync = async (id: string) =>
  (phone.shown = phone.shown.filter(({ identifier }) => identifier !== id));
export const setNotificationChannelAsync = async (id: string) => phone.channels.add(id);
export const getPermissionsAsync = async () => phone.permission;
export async function requestPermissionsAsync() {
  phone.prompts++;
  return (phone.permission = { granted: phone.allows, canAskAgain: phone.allows });
}
export const getExactAlarmPermissionsAsync = async () => ({ granted: phone.exact });
export const requestExactAlarmPermissionsAsync = async () => ({ granted: (phone.exact = true) });
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const scheduleNotificationAsync = async (request: Request) =>
  phone.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id: string) => phone.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissAllNotificationsAsync = async () => phone.shown.splice(0);
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);
export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
