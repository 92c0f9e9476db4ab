import 'node-forge/lib/asn1';
import 'node-forge/lib/md5';
import 'node-forge/lib/rsa';
import 'node-forge/lib/util';

import forge from 'node-forge/lib/forge';

import { AppError } from '@/utils/AppError';

/** Fills `bytes` from a cryptographically secure source, and returns it. */
export type GetRandomValues = (
  bytes: Uint8Array<ArrayBuffer>,
) => Uint8Array<ArrayBuffer>;

/** Three marker bytes and at least eight random ones (RFC 8017, 7.2.1). */
const MIN_PADDING_BYTE_COUNT = 11;
const MARKER_BYTE_COUNT = 3;

export function getMd5Digest(text: string): string {
  return forge.md.md5.create().update(text, 'utf8').digest().toHex();
}

function parsePublicKey(base64Key: string): forge.pki.rsa.PublicKey {
  try {
    const der = forge.util.decode64(base64Key);
    return forge.pki.publicKeyFromAsn1(forge.asn1.fromDer(der));
  } catch (cause) {
    throw new AppError('invalidResponse', 'The public key is not RSA in DER', {
      cause,
    });
  }
}

function createNonZeroBytes(
  byteCount: number,
  getRandomValues: GetRandomValues,
): string {
  let bytes = '';
  while (bytes.length < byteCount) {
    const values = getRandomValues(new Uint8Array(byteCount - bytes.length));
    bytes += String.fromCharCode(...values.filter(value => value !== 0));
  }
  return bytes;
}

/**
 * Returns the base64 RSA PKCS #1 v1.5 ciphertext. The padding is built here
 * because node-forge has no secure random source on Hermes.
 */
export function encryptPassword(
  password: string,
  base64Key: string,
  getRandomValues: GetRandomValues,
): string {
  const key = parsePublicKey(base64Key);
  const message = forge.util.encodeUtf8(password);
  const keyByteCount = Math.ceil(key.n.bitLength() / 8);
  const maxByteCount = keyByteCount - MIN_PADDING_BYTE_COUNT;
  if (message.length > maxByteCount) {
    throw new AppError(
      'wrongCredentials',
      `password must be at most ${maxByteCount} bytes`,
    );
  }
  const padding = createNonZeroBytes(
    keyByteCount - MARKER_BYTE_COUNT - message.length,
    getRandomValues,
  );
  const block = `\x00\x02${padding}\x00${message}`;
  return forge.util.encode64(key.encrypt(block, 'RAW'));
}
