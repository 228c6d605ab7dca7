// A key is 24 hexadecimal digits, as `app.new_mail_key` makes it.

export const secretAddress = (mailbox: string, key: string) =>
  mailbox.replace(/@(?=[^@]*$)/, `+${key}@`);

/** The key in an address. Any domain will do, since a mailbox can have several. */
export const keyIn = (address: string) => /\+([0-9a-f]{24})@/i.exec(address)?.[1]?.toLowerCase();

/** Quoted headers and footers repeat secret addresses and unsubscribe links, often URL-encoded. */
export const withoutSecrets = (text: string) =>
  text
    .replace(/(\+|%2B)[0-9a-f]{24}(?=@|%40)/gi, '')
    .replace(/(unsubscribe(?:\?key=|%3Fkey%3D))[0-9a-f]{24}/gi, '$1');
