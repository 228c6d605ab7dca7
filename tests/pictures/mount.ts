import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from '@playwright/test';
import UPNG from 'upng-js';

const FOLDER = join(import.meta.dirname, '../../docs/pictures');
const COLOURS = 256;

/** Writes screenshots side by side, framed, as one PNG with a palette. */
export async function mount(browser: Browser, name: string, shots: Buffer[]) {
  const page = await browser.newPage({ deviceScaleFactor: 1, isMobile: false });
  await page.setContent(`
    <main style="display: flex; width: max-content; gap: 24px; padding: 24px; background: #dfe2ea">
      ${shots.map((shot) => `<img style="border-radius: 18px" src="data:image/png;base64,${shot.toString('base64')}">`).join('')}
    </main>`);
  const image = UPNG.decode(await page.locator('main').screenshot());
  await page.close();

  const file = join(FOLDER, `${name}.png`);
  await mkdir(FOLDER, { recursive: true });
  await writeFile(
    file,
    Buffer.from(UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, COLOURS)),
  );
}
