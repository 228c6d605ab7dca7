// Part of the service worker. The page's half is src/platform/push.web.ts.

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  // A reminder's notification belongs to its page, and never comes here.
  event.waitUntil(openPath(event.notification.data.path));
});

/** The most recently focused comes first. */
const pages = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

async function show({ title, body, badge, data }) {
  const tag = data.thread_id ?? 'summary';
  const onScreen = tag === (await threadOnScreen());
  // Safari ends the subscription of a site whose pushes show nothing.
  if (onScreen && /Chrome|Firefox/.test(navigator.userAgent)) return;

  const manner = onScreen ? { silent: true } : { renotify: true };
  await self.registration.showNotification(title, {
    body,
    tag,
    data,
    icon: '/icon-192.png',
    ...manner,
  });
  if (!onScreen) await navigator.setAppBadge?.(badge);
  else for (const shown of await self.registration.getNotifications({ tag })) shown.close();
}

/** The page has to be asked, since its `url` here can be the one that it was loaded with. */
async function threadOnScreen() {
  const page = (await pages()).find(({ focused }) => focused);
  if (!page) return undefined;
  const { port1, port2 } = new MessageChannel();
  page.postMessage('thread-on-screen', [port2]);
  return new Promise((resolve) => {
    port1.addEventListener('message', ({ data }) => resolve(data));
    port1.start();
    setTimeout(resolve, 2000);
  });
}

async function openPath(path) {
  const [page] = await pages();
  if (!page) return self.clients.openWindow(path);
  page.postMessage({ open: path }, []);
  return page.focus();
}
