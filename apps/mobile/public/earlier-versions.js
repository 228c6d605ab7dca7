// Part of the service worker. A tab that is still open on an earlier version may yet ask for one
// of that version's lazy chunks, which neither the server nor the new precache has.
const EARLIER_CHUNKS_KEPT = 100;

self.addEventListener('install', (event) => event.waitUntil(keepEarlierChunks()));

async function keepEarlierChunks() {
  const name = (await caches.keys()).find((key) => key.startsWith('workbox-precache'));
  if (!name) return;
  const [precache, kept] = await Promise.all([caches.open(name), caches.open('chunks')]);
  for (const request of await precache.keys()) {
    // An open tab has loaded its main bundle, which is by far the largest.
    if (/\/_expo\/static\/js\/web\/(?!index-)/.test(request.url))
      await kept.put(request, await precache.match(request));
  }
  const oldest = (await kept.keys()).slice(0, -EARLIER_CHUNKS_KEPT);
  await Promise.all(oldest.map((request) => kept.delete(request)));
}
