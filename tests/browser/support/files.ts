import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, sheet } from './locators.ts';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const pdf = (name: string, bytes = 1000): TestFile => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(bytes - 9)]),
});

/** A JPEG whose left half is red and whose right half is blue. */
export async function jpeg(
  page: Page,
  name: string,
  width: number,
  height: number,
): Promise<TestFile> {
  const url = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      for (const [half, colour] of ['red', 'blue'].entries()) {
        context.fillStyle = colour;
        context.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(url.split(',')[1] ?? '', 'base64') };
}

/** Adds what a phone held upright records: orientation 6, and a position. */
export function withExif(file: TestFile): TestFile {
  const segment = [
    'ffe1 0058 457869660000 4d4d002a00000008',
    // Orientation, and where the GPS directory is.
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    // A latitude of 52° 31′ 12″.
    '0001 0002 0005 00000003 00000038 00000000',
    '00000034 00000001 0000001f 00000001 0000000c 00000001',
  ];
  const exif = Buffer.from(segment.join('').replaceAll(' ', ''), 'hex');
  return {
    ...file,
    buffer: Buffer.concat([file.buffer.subarray(0, 2), exif, file.buffer.subarray(2)]),
  };
}

/** 96 × 64 pixels of red. Browsers cannot encode HEIC, so libheif's `heif-enc` made it. */
export const heic: TestFile = {
  name: 'IMG_0042.HEIC',
  mimeType: 'image/heic',
  buffer: Buffer.from(
    'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFmAAEAAAAAAAAAHAAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAwmlwcnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoDCBBZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAkbWRhdAAAABgoAa9Y+Q6SX//y4V//bX5D55WjGxkw2MA=',
    'base64',
  ),
};

export async function choose(page: Page, opener: string, choice: RegExp, files: TestFile[]) {
  await button(page, opener).click();
  const chooser = page.waitForEvent('filechooser');
  await sheet(page).getByRole('button', { name: choice }).click();
  await (await chooser).setFiles(files);
}

export const attachDocuments = (page: Page, ...files: TestFile[]) =>
  choose(page, 'Attach files', /^Document/, files);

export const attachPhotos = (page: Page, ...files: TestFile[]) =>
  choose(page, 'Attach files', /^Photo library/, files);

export async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, `Download ${name}`).click();
  const file = await started;
  return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
}

/** The size of an image as decoded, and whether its top right corner is red. */
export const inspectImage = (page: Page, label: string) =>
  button(page, label)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(10, 10).getContext('2d')!;
      context.drawImage(image, 0, 0, 10, 10);
      const [red = 0] = context.getImageData(8, 1, 1, 1).data;
      return { width: image.naturalWidth, height: image.naturalHeight, redTopRight: red > 150 };
    });

export async function drop(page: Page, name: string, bytes: Buffer) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, content]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(content)], fileName));
      return transfer;
    },
    [name, [...bytes]],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}
