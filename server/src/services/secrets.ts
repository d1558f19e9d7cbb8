import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const randomToken = () => randomBytes(32).toString('base64url');

export const sha256 = (text: string) => digest('sha256', text, 'base64url');

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

/** The library's default algorithm is argon2id. */
export const hashPassword = (password: string) =>
  hash(normalized(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long without a hash as with one, so that timing doesn't tell who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalized(password));
}
