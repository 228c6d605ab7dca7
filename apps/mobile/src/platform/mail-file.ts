import type * as Web from './mail-file.web';

/** Nothing is dropped on a phone, and its pickers offer no mail, so it carries no parser. */
export const readMailFile: typeof Web.readMailFile = async () => undefined;
