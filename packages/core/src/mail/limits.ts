/** A file of 25 MB is about 34 MB in a mail. */
export const MOST_MAIL_BYTES = 50 * 1024 * 1024;
export const MAIL_TOO_LARGE = 'A mail can be at most 50 MB.';
