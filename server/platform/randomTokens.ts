import { createHash, randomBytes } from 'node:crypto';

/** 160 random bits in lowercase hex, which survives URLs, mail clients and double-click selection. */
export function generateToken(): string {
  return randomBytes(20).toString('hex');
}

/** A fast, unsalted hash is enough for a value that is too random to guess. Never use it for a password. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Also removes a token that the text has cut short or wrapped. */
export function redactTokens(text: string): string {
  return text.replace(/[0-9a-f]{16,}/gi, '[redacted]');
}
