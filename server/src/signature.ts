import { createHmac, timingSafeEqual } from 'node:crypto';

/** HMAC-SHA256 of `value`. `purpose` keeps a signature from being valid for another use. */
export function createSignature(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
}

export function isSameSignature(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
