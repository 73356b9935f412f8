import { createHash, randomBytes, randomInt } from 'node:crypto';

/** No punctuation, because messaging apps strip a trailing "-" or "_" from a link. */
const LINK_TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LINK_TOKEN_LENGTH = 32;
const LINK_TOKEN_PATTERN = new RegExp(`^[${LINK_TOKEN_ALPHABET}]{${LINK_TOKEN_LENGTH}}$`);

const SESSION_TOKEN_BYTE_COUNT = 32;

export function createLinkToken(): string {
  return Array.from({ length: LINK_TOKEN_LENGTH }, () =>
    LINK_TOKEN_ALPHABET.charAt(randomInt(LINK_TOKEN_ALPHABET.length)),
  ).join('');
}

export function isLinkToken(text: string): boolean {
  return LINK_TOKEN_PATTERN.test(text);
}

export function createSessionToken(): string {
  return randomBytes(SESSION_TOKEN_BYTE_COUNT).toString('base64url');
}

export function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}
