import { readLetter } from '@ttt/core/mail/letter';
import { expect, test } from 'vitest';
import { compose, PDF } from './support/samples.ts';

const textOf = async (mail) => (await readLetter(await compose(mail))).text;
const row = (...cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('\n')}</tr>`;
const table = (...rows) => `<table>${rows.join('\n')}</table>`;
const word = (text) => `<p class=MsoNormal>${text}<o:p></o:p></p>`;

test.for([
  [
    'cells',
    table('<tr><th>Item<th>Size<th>Count</tr>', row('Bolt', 'M 8', '100'), row('Nut', '', '250')),
    'Item | Size | Count\nBolt | M 8 | 100\nNut |  | 250',
  ],
  ['Word’s cells', table(row(word('Bolt') + word('zinc'), word('100'))), 'Bolt / zinc | 100'],
  [
    'a table for layout',
    table(row('', `<p>Dear Max,</p>${table(row('a', 'b'))}`)),
    'Dear Max,\n\na | b',
  ],
  ['columns', table(row('a<br>b<br>c<br>d', 'e')), 'a\nb\nc\nd\ne'],
  ['a struck-out price', '<s>900</s> 700', '[struck out: 900] 700'],
  ['one in several styles', '<del>only <b>900</b></del>700', '[struck out: only 900]700'],
  [
    'a struck-out row',
    table('<tr style="TEXT-DECORATION: line-through"><td>Nut<td>9</tr>'),
    '[struck out: Nut] | [struck out: 9]',
  ],
  ['a power', '10<sup>3</sup> by the 5<sup>th</sup>', '10^3 by the 5th'],
  ['Gmail’s emoji', 'Yes <img alt="👍" src="https://fonts.example/1f44d.png">', 'Yes 👍'],
  ['a page that starts hidden', '<body style="visibility:hidden">Yes</body>', 'Yes'],
  ['text after the body', '<html><body><p>Yes</p></body></html>And no', 'Yes\n\nAnd no'],
  ...[
    'style="display: none !important"',
    'style="color:#fff; max-height:0px; overflow:hidden"',
    'style="opacity:0"',
    'class="preheader"',
    'hidden',
  ].map((how) => [how, `<p ${how}>Do not miss <b>this</b></p><p>Dear Max</p>`, 'Dear Max']),
  ...['opacity:0.8', 'font-size:0', 'line-height:0;overflow:hidden'].map((style) => [
    style,
    `<div style="${style}"><p style="font-size:14px">Dear Max</p></div>`,
    'Dear Max',
  ]),
])('HTML reads as it looks: %s', async ([, html, text]) => {
  expect(await textOf({ html })).toBe(text);
});

test('a picture that is written into the HTML becomes a file', async () => {
  const html = `See<img width=400 height=300 src="data:image/png;base64,${PDF.toString('base64')}">`;
  const { files } = await readLetter(await compose({ html }));
  expect(files).toEqual([{ name: 'attachment.png', bytes: new Uint8Array(PDF) }]);
});

const KEY = '0123456789abcdef01234567';

test.for([
  `tasks+${KEY}@firm.example`,
  `https://scan.example/?u=mailto%253Atasks%252B${KEY}%2540firm.example`,
  `https://firm.example/mail/unsubscribe?key=${KEY}&list=alerts`,
  `https://scan.example/?u=firm.example_mail_unsubscribe-3Fkey-3D${KEY}-26list`,
])('the key in %s is taken out, wherever the line is wrapped', async (secret) => {
  for (let at = 1; at < secret.length; at++) {
    const text = await textOf({ text: `> ${secret.slice(0, at)}\n> ${secret.slice(at)}` });
    expect(text.replace(/[\n> ]/g, '')).not.toMatch(/01234567|89abcdef/);
  }
});

test('a quoted header loses its Bcc, and a sentence about one stays', async () => {
  const header = ['From: Max', 'To: jo@nordbau.example', 'Bcc: Boss <boss@firm.example>,'];
  const quoted = [...header, ' lawyer@law.example', 'Subject: Roof'].map((line) => `> ${line}`);
  expect(await textOf({ text: `Bcc: me, next time\n\n${quoted.join('\n')}` })).toBe(
    'Bcc: me, next time\n\n> From: Max\n> To: jo@nordbau.example\n> Subject: Roof',
  );
});
