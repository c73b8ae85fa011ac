import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
