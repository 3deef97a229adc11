import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each hash takes 19 MB and one of Node's four pooled threads, which files and DNS need too. */
const oneAtATime = pLimit(1);

// Keyboards encode the same accented letter in different ways.
export const hashPassword = (password: string) => oneAtATime(() => hash(password.normalize('NFKC')));

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (storedHash) return oneAtATime(() => verify(storedHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
