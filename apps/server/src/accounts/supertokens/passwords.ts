import { createHash, randomBytes } from 'node:crypto';
import supertokens, { type RecipeUserId } from 'supertokens-node';
import EmailPassword from 'supertokens-node/recipe/emailpassword';
import { tenantId } from './sdk.ts';

/** The core's default hash, bcrypt, reads no further. */
const BCRYPT_BYTES = 72;

/** Each address is one password user. Until its owner chooses a password, nobody knows it. */
export async function findOrCreateUser(email: string): Promise<RecipeUserId> {
  const users = await supertokens.listUsersByAccountInfo(tenantId, { email });
  const known = users
    .flatMap(({ loginMethods }) => loginMethods)
    .find((method) => method.recipeId === 'emailpassword' && method.hasSameEmailAs(email));
  if (known) return known.recipeUserId;

  const created = await EmailPassword.signUp(tenantId, email, randomBytes(32).toString('hex'));
  if (created.status !== 'OK') throw new Error(`SuperTokens made no user: ${created.status}`);
  return created.recipeUserId;
}

/** The core ends the user's sessions too. */
export async function deleteUser(email: string): Promise<void> {
  const users = await supertokens.listUsersByAccountInfo(tenantId, { email });
  for (const { id } of users) await supertokens.deleteUser(id);
}

export async function setPassword(recipeUserId: RecipeUserId, password: string): Promise<void> {
  const { status } = await EmailPassword.updateEmailOrPassword({
    recipeUserId,
    password: forCore(password),
    // The policy is ours, and is applied before any back end.
    applyPasswordPolicy: false,
  });
  if (status !== 'OK') throw new Error(`SuperTokens set no password: ${status}`);
}

export async function checkPassword(email: string, password: string) {
  const result = await EmailPassword.signIn(tenantId, email, forCore(password));
  return result.status === 'OK' ? result.recipeUserId : null;
}

function forCore(password: string): string {
  // Keyboards differ in how they encode an accented letter.
  const normal = password.normalize('NFKC');
  if (Buffer.byteLength(normal) <= BCRYPT_BYTES) return normal;
  return createHash('sha256').update(normal).digest('base64');
}
