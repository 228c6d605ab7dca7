import { z } from 'zod';
import { id } from '../text.ts';
import { plainText } from './body.ts';
import type { Written } from './predict.ts';

/** No body is longer, even one made only of tokens. */
export const MOST_STORED_CHARACTERS = 100_000;

export const mentions = z.array(id).optional();

/** The text with the shortest name for each mention, which is how the server measures it. */
export const shortestText = (written: Written) =>
  plainText({ body: written.body, mention_ids: written.mentions }, () => 'x');
