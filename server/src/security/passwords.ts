import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each concurrent hash would use 19 MiB and one CPU core. */
const runSerially = pLimit(1);

/** Keyboards differ in how they compose accented characters. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return runSerially(() => hash(normalizePassword(password)));
}

/** Takes as long for a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return runSerially(() => verify(passwordHash, normalizePassword(password)));
}
