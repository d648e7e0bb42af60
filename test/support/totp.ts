// RFC 6238 on node:crypto, so that test codes do not come from the library that verifies them.
import { createHmac } from 'node:crypto';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const PERIOD_MS = 30_000;

function decodeBase32(text: string) {
  const bits = [...text].map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'));
  const octets = bits.join('').match(/.{8}/g);
  return Buffer.from(octets.map((octet) => parseInt(octet, 2)));
}

export function generateTotpCode(base32Key: string, instant: Date) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(instant.getTime() / PERIOD_MS)));
  const digest = createHmac('sha1', decodeBase32(base32Key)).update(counter).digest();
  const truncated = digest.readUInt32BE(digest.at(-1) & 0x0f) & 0x7fffffff;
  return String(truncated % 1_000_000).padStart(6, '0');
}
