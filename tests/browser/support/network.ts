import type { Page, WebSocketRoute } from '@playwright/test';
import { expect } from './fixtures.ts';
import { text } from './locators.ts';

/** A device's airplane mode, which also cuts open sockets. Call it before the page loads. */
export async function networkOf(page: Page) {
  const context = page.context();
  const open: WebSocketRoute[] = [];
  let down = false;

  await context.routeWebSocket(/\/realtime\//, async (socket) => {
    if (down) await socket.close();
    else open.push(socket, socket.connectToServer());
  });

  return {
    async cut() {
      down = true;
      await context.setOffline(true);
      await Promise.all(open.splice(0).map((socket) => socket.close()));
      await expect(text(page, 'You’re offline')).toBeVisible();
    },
    async restore() {
      down = false;
      await context.setOffline(false);
    },
  };
}
