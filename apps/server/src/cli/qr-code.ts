import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

/** The light squares are the drawn ones, so a terminal is told both colours, whatever its theme. */
export function qrCode(text: string): string {
  return renderUnicodeCompact(text, { border: 4 })
    .split('\n')
    .map((line) => styleText(['whiteBright', 'bgBlack'], line))
    .join('\n');
}
