import type { Page } from '@playwright/test';

/** Gives the function that frees the space again. */
export async function fillDevice(page: Page) {
  const free = await page.evaluateHandle(() => {
    const working = Object.getOwnPropertyDescriptor(IDBObjectStore.prototype, 'put')!;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => Object.defineProperty(IDBObjectStore.prototype, 'put', working);
  });
  return () => free.evaluate((restore) => void restore());
}
