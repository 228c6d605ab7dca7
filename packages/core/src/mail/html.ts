import { convert, type DomNode, type FormatCallback } from 'html-to-text';

/** A line of its own, where the mail program says that a signature starts. */
export const SIGNATURE_MARK = '\uE000';

const SIGNATURES = [
  'div.gmail_signature',
  'div.moz-signature',
  'div#Signature',
  'div#signature',
  'div#ms-outlook-mobile-signature',
  'div#AppleMailSignature',
];
const LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
/** Each level of quotation or list rewrites every line inside it. */
const MOST_INDENTS = 6;

/**
 * The text as a reader sees it, with quoted lines behind ">". `logos` says of each embedded
 * picture whose place or size tells it, by Content-ID, whether it is decoration.
 */
export function readHtml(html: string) {
  const logos = new Map<string, boolean>();
  let signatureDepth = 0;
  let indents = 0;

  const mark: FormatCallback = (_element, _walk, builder) => {
    builder.openBlock(LINE);
    builder.addInline(SIGNATURE_MARK);
    builder.closeBlock(LINE);
  };

  const signature: FormatCallback = (element, walk, builder, options) => {
    mark(element, walk, builder, options);
    signatureDepth++;
    builder.openBlock(LINE);
    walk(element.children, builder);
    builder.closeBlock(LINE);
    signatureDepth--;
  };

  const picture: FormatCallback = (element) => {
    const id = /^cid:(.+)/i.exec(attribute(element, 'src'))?.[1];
    if (!id) return;
    const [width = 0, height = 0] = ['width', 'height'].map((side) => +attribute(element, side));
    if (signatureDepth > 0) logos.set(id, true);
    else if (width && height) logos.set(id, width <= 300 && height <= 120);
  };

  const cell: FormatCallback = (element, walk, builder) => {
    walk(element.children, builder);
    builder.addInline(' ');
  };

  const indented =
    (format: string): FormatCallback =>
    (element, walk, builder, options) => {
      const chosen = indents++ < MOST_INDENTS ? format : 'block';
      builder.options.formatters?.[chosen]?.(element, walk, builder, options);
      indents--;
    };

  const text = convert(html, {
    wordwrap: false,
    limits: { maxInputLength: Infinity, maxDepth: 200, ellipsis: '[nested too deeply to read]' },
    formatters: {
      mark,
      signature,
      picture,
      cell,
      quote: indented('blockquote'),
      bullets: indented('unorderedList'),
      numbers: indented('orderedList'),
    },
    selectors: [
      ...SIGNATURES.map((selector) => ({ selector, format: 'signature' })),
      { selector: 'br#lineBreakAtBeginningOfSignature', format: 'mark' },
      { selector: 'img', format: 'picture' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['<', '>'] } },
      { selector: 'a[href^="mailto:"]', format: 'inline' },
      { selector: 'a[href^="tel:"]', format: 'inline' },
      // Word makes a paragraph of every line, and an empty one of every gap.
      { selector: 'p.MsoNormal', format: 'block', options: LINE },
      // Gmail's Indent button makes a blockquote too.
      { selector: 'blockquote[style*="0 0 0 40px"]', format: 'block', options: LINE },
      { selector: 'blockquote[style*="0px 0px 0px 40px"]', format: 'block', options: LINE },
      { selector: 'tr', format: 'block', options: LINE },
      { selector: 'td', format: 'cell' },
      { selector: 'th', format: 'cell' },
      { selector: 'title', format: 'skip' },
      { selector: 'blockquote', format: 'quote' },
      { selector: 'ul', format: 'bullets', options: { itemPrefix: '- ' } },
      { selector: 'ol', format: 'numbers' },
      // Only those of a list that is too deep to indent come here.
      { selector: 'li', format: 'block', options: LINE },
      ...[1, 2, 3, 4, 5, 6].map((level) => ({
        selector: `h${level}`,
        options: { uppercase: false },
      })),
    ],
  });
  return { text, logos };
}

function attribute(element: DomNode, name: string): string {
  const attributes: Record<string, string | undefined> | undefined = element.attribs;
  return attributes?.[name] ?? '';
}
