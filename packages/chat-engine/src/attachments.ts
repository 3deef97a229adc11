import { Attachment, EncryptedAttachment } from '@matrix-org/matrix-sdk-crypto-wasm';
import { CHAT_LIMITS } from '@investor-network/contract/chat';
import { fromBase64, toBase64 } from './base64';
import type { EncryptedFile } from './content';
import { refusal } from './errors';

export function encryptFile(base64: string) {
  const bytes = fromBase64(base64);
  if (bytes.length > CHAT_LIMITS.attachmentBytes) throw refusal('file-too-large');
  const encrypted = Attachment.encrypt(bytes);
  const file = JSON.parse(encrypted.mediaEncryptionInfo ?? '') as EncryptedFile;
  const ciphertext = encrypted.encryptedData;
  encrypted.free();
  return { file, ciphertext };
}

/** Refuses bytes that do not match the hash in the message. */
export function decryptFile(file: EncryptedFile, ciphertext: Uint8Array) {
  let encrypted: EncryptedAttachment | undefined;
  try {
    encrypted = new EncryptedAttachment(ciphertext, JSON.stringify(file));
    return toBase64(Attachment.decrypt(encrypted));
  } catch {
    throw refusal('file-unreadable');
  } finally {
    encrypted?.free();
  }
}
