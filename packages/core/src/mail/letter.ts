import PostalMime, { type Attachment } from 'postal-mime';
import { extensionOf, fileTypes } from '../attachments/limits.ts';
import { readHtml } from './html.ts';
import { checkLineCount, createAllowance, PARSER_LIMITS, refuseIfPastLimit } from './limits.ts';
import { withoutSecrets } from './secrets.ts';

export interface MailFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** What a person would say is in a mail. It holds no secret address. */
export interface Letter {
  subject: string;
  /** A name with its address; empty if the mail has no sender. */
  sender: string;
  date: string;
  text: string;
  files: MailFile[];
  /** Mails that were forwarded as attachments. */
  enclosed: Letter[];
}

const MOST_NESTING = 3;
const MOST_LOGO_BYTES = 10_000;
const DIGITAL_SIGNATURE = /^application\/(x-)?(pkcs7|pgp)-signature$/;

/** Fails with `TooMuchText`. */
export async function readLetter(
  raw: Uint8Array,
  depth = 0,
  allow = createAllowance(),
): Promise<Letter> {
  checkLineCount(raw);
  const options = { ...PARSER_LIMITS, forceRfc822Attachments: true };
  const mail = await PostalMime.parse(raw, options).catch(refuseIfPastLimit);
  allow.parts(mail.attachments.length);
  for (const { line } of mail.headerLines) allow.text(line);
  const html = mail.html ? readHtml(allow.text(mail.html)) : undefined;
  const files: MailFile[] = [];
  const enclosed: Letter[] = [];
  for (const part of mail.attachments) {
    const file = { name: nameOf(part), bytes: bytesOf(part) };
    if (DIGITAL_SIGNATURE.test(part.mimeType) || isLogo(part, file, html?.logos)) continue;
    if (extensionOf(file.name) === 'eml' && depth < MOST_NESTING)
      enclosed.push(await readLetter(file.bytes, depth + 1, allow));
    else files.push(file);
  }

  const { name = '', address = '' } = mail.from ?? {};
  return {
    subject: oneLine(mail.subject),
    sender: oneLine(name && address ? `${name} <${address}>` : name || address),
    date: oneLine(mail.headers.find(({ key }) => key === 'date')?.value),
    // The HTML says where signatures start, and its lines are not wrapped.
    text: tidy(html?.text ?? '') || tidy(allow.text(mail.text ?? '')),
    files,
    enclosed,
  };
}

/** A letter's own files, then those of the mails that it encloses. */
export const allFiles = (letter: Letter): MailFile[] => [
  ...letter.files,
  ...letter.enclosed.flatMap(allFiles),
];

export const oneLine = (text = '') => tidy(text.replace(/[\s\p{Cc}]+/gu, ' '));

export const tidy = (text: string) =>
  withoutSecrets(text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]|[\uFEFF\u200B]/gu, ''))
    .replace(/\p{Cs}/gu, '\uFFFD')
    .replace(/[\u00A0\u202F]/g, ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

function isLogo(part: Attachment, { bytes }: MailFile, logos?: Map<string, boolean>) {
  if (!part.mimeType.startsWith('image/') || !part.contentId) return false;
  const embedded = part.related === true && part.disposition !== 'attachment';
  return (
    logos?.get(part.contentId.replace(/^<|>$/g, '')) ?? (embedded && bytes.length < MOST_LOGO_BYTES)
  );
}

/** Pasted pictures and forwarded mails often come with no name, or with one that has no ending. */
function nameOf({ filename, mimeType }: Attachment) {
  const name = oneLine(filename ?? '').normalize() || 'attachment';
  if (mimeType === 'message/rfc822') return extensionOf(name) === 'eml' ? name : `${name}.eml`;
  const ending = [...fileTypes].find(([, mime]) => mime === mimeType)?.[0];
  return ending && !extensionOf(name) ? `${name}.${ending}` : name;
}

const bytesOf = ({ content }: Attachment) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
