// Mail in the shapes that the common programs give it. The words and people are made up.
import { randomUUID } from 'node:crypto';
import { createTransport, type SendMailOptions } from 'nodemailer';

const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

export const compose = async (mail: SendMailOptions) =>
  (await composer.sendMail(mail)).message as Buffer;

export const picture = (bytes: number) => Buffer.alloc(bytes, 'png');
export const PDF = Buffer.from('%PDF-1.7 an offer');

const inner = (html = '') => /<body>(.*)<\/body>/s.exec(html)?.[1];
const escaped = (text: string) => text.replaceAll('<', '&lt;').replaceAll('>', '&gt;');
const prefixed = (text = '') => text.replace(/^/gm, '> ');
const US = 'Team Task Threads <no-reply@localhost>';
const wordLines = (...lines: string[]) =>
  lines.map((line) => `<p class=MsoNormal>${line || '&nbsp;'}<o:p></o:p></p>\n`).join('');

interface Ours {
  subject?: string;
  text?: string;
  html?: string;
}

/** Each takes what the member typed and the mail of ours that they answer. */
export const replies: Record<string, (typed: string, ours: Ours) => SendMailOptions> = {
  Gmail: (typed, ours) => ({
    html: `<div dir="ltr"><div>${typed}</div><div><br></div><span class="gmail_signature_prefix">-- </span><br><div dir="ltr" class="gmail_signature" data-smartmail="gmail_signature">Max Berg<br><img src="cid:ii_logo"></div></div><br><div class="gmail_quote gmail_quote_container"><div dir="ltr" class="gmail_attr">On Tue, Jan 5, 2027 at 9:12\u202fAM ${escaped(US)} wrote:<br></div><blockquote class="gmail_quote" style="margin:0px 0px 0px 0.8ex;border-left:1px solid rgb(204,204,204);padding-left:1ex">${inner(ours.html)}</blockquote></div>`,
    attachments: [{ filename: 'logo.png', cid: 'ii_logo', content: picture(40_000) }],
  }),
  'Gmail in plain text, in Polish': (typed, ours) => ({
    text: `${typed}\n\nwt., 5 sty 2027 o 09:12 Team Task Threads <\nno-reply@localhost> napisał(a):\n\n${prefixed(ours.text)}\n\n\n-- \nMax Berg\nKierownik`,
  }),
  'Gmail in Japanese': (typed, ours) => ({
    text: `${typed}\n\n2027年1月5日(火) 9:12 ${US}:\n\n${prefixed(ours.text)}`,
  }),
  'Outlook for Windows, in German': (typed, ours) => ({
    html: `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><style><!-- p.MsoNormal {margin:0cm;} --></style><!--[if gte mso 9]><xml><o:shapedefaults spidmax="1026" /></xml><![endif]--></head><body lang=DE><div class=WordSection1>${wordLines(typed, '', 'Mit freundlichen Grüßen', 'Max Berg', '<img width=180 height=48 src="cid:image001.png@01DC7E10.5A3B">', '')}<div><div style='border:none;border-top:solid #E1E1E1 1.0pt;padding:3.0pt 0cm 0cm 0cm'><p class=MsoNormal><b>Von:</b> ${escaped(US)} <br><b>Gesendet:</b> Dienstag, 5. Januar 2027 09:12<br><b>An:</b> Max Berg<br><b>Betreff:</b> ${ours.subject}<o:p></o:p></p></div></div>${wordLines('')}${inner(ours.html)}</div></body></html>`,
    attachments: [
      { filename: 'image001.png', cid: 'image001.png@01DC7E10.5A3B', content: picture(25_000) },
    ],
  }),
  'Outlook on the web, in French': (typed, ours) => ({
    html: `<html><head><style type="text/css" style="display:none;"> P {margin-top:0;} </style></head><body dir="ltr"><div class="elementToProof">${typed}</div><div id="Signature"><div>Max Berg</div><div>Chef de chantier</div></div><div id="appendonsend"></div><hr style="display:inline-block;width:98%" tabindex="-1"><div id="divRplyFwdMsg" dir="ltr"><font face="Calibri"><b>De&nbsp;:</b> ${escaped(US)}<br><b>Envoyé&nbsp;:</b> mardi 5 janvier 2027 09:12<br><b>À&nbsp;:</b> Max Berg<br><b>Objet&nbsp;:</b> ${ours.subject}</font><div>&nbsp;</div></div><div>${inner(ours.html)}</div></body></html>`,
  }),
  'Outlook in plain text': (typed, ours) => ({
    text: `${typed}\n\nBest regards,\nMax\n\n-----Original Message-----\nFrom: ${US} \nSent: Tuesday, January 5, 2027 9:12 AM\nTo: Max Berg\nSubject: ${ours.subject}\n\n${ours.text?.replace(/(.{30,40}) /g, '$1\n')}`,
  }),
  'Apple Mail on an iPhone': (typed, ours) => ({
    html: `<html><body dir="auto">${typed}<br id="lineBreakAtBeginningOfSignature"><div dir="ltr">Von meinem iPhone gesendet</div><div dir="ltr"><br><blockquote type="cite">Am 05.01.2027 um 09:12 schrieb ${escaped(US)}:<br><br></blockquote></div><blockquote type="cite"><div dir="ltr">\ufeff${inner(ours.html)}</div></blockquote></body></html>`,
  }),
  'Apple Mail in plain text': (typed, ours) => ({
    text: `${typed}\n\nSent from my iPad\n\n> On 5 Jan 2027, at 09:12, ${US} wrote:\n> \n${prefixed(ours.text)}`,
  }),
};

const CLIENT = 'Jo Nordbau <jo@nordbau.example>';
const offer = { filename: '見積書 März #2.pdf', content: PDF };

/** Each forwards Jo's "Roof repair", which says "The gutter leaks." and has an offer attached. */
export const forwards: Record<string, () => Promise<SendMailOptions>> = {
  Gmail: async () => ({
    subject: 'Fwd: Roof repair',
    html: `<div dir="ltr"><br><br><div class="gmail_quote gmail_quote_container"><div dir="ltr" class="gmail_attr">---------- Forwarded message ---------<br>From: <strong class="gmail_sendername" dir="auto">Jo Nordbau</strong> <span dir="auto">&lt;<a href="mailto:jo@nordbau.example">jo@nordbau.example</a>&gt;</span><br>Date: Tue, Jan 5, 2027 at 9:12 AM<br>Subject: Roof repair<br></div><br><br><div dir="ltr">The gutter leaks.</div></div></div>`,
    attachments: [offer],
  }),
  Outlook: async () => ({
    subject: 'WG: AW: Roof repair',
    html: `<div class=WordSection1>${wordLines('')}<div style='border:none;border-top:solid #E1E1E1 1.0pt'><p class=MsoNormal><b>Von:</b> ${escaped(CLIENT)}<br><b>Gesendet:</b> Dienstag, 5. Januar 2027 09:12<br><b>Betreff:</b> AW: Roof repair</p></div>${wordLines('', 'The gutter leaks.', '<img width=32 height=32 src="cid:image002.png@01DC">')}</div>`,
    attachments: [
      offer,
      { filename: 'image002.png', cid: 'image002.png@01DC', content: picture(900) },
    ],
  }),
  'Apple Mail': async () => ({
    subject: 'Fwd: Roof repair',
    html: `<html><body><br id="lineBreakAtBeginningOfMessage"><div><br><blockquote type="cite"><div>Begin forwarded message:</div><br class="Apple-interchange-newline"><div><span><b>From: </b></span><span>${escaped(CLIENT)}<br></span></div><div><span><b>Subject: </b></span><span><b>Roof repair</b><br></span></div><br><div><div>The gutter leaks.</div></div></blockquote></div></body></html>`,
    attachments: [{ ...offer, contentDisposition: 'inline' }],
  }),
  'an attachment': async () => ({
    subject: 'FW: ',
    text: '',
    attachments: [{ contentType: 'message/rfc822', filename: false, content: await clientMail() }],
  }),
};

export const clientMail = (more: SendMailOptions = {}) =>
  compose({
    from: CLIENT,
    subject: 'Roof repair',
    text: 'The gutter leaks.',
    attachments: [offer],
    ...more,
  });

/** Written out, for what a library would put right. */
export const rawMail = (headers: string[], body: Buffer | string) =>
  Buffer.concat([
    Buffer.from([`Message-ID: <${randomUUID()}@example.com>`, ...headers, '', ''].join('\r\n')),
    Buffer.from(body),
  ]);
