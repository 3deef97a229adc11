// matrix-js-sdk's own versions go byte by byte in older browsers, which takes a gigabyte for a 25 MB file.

const CHUNK = 8192;

export function toBase64(bytes: Uint8Array) {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK) {
    chunks.push(String.fromCharCode(...bytes.subarray(start, start + CHUNK)));
  }
  return btoa(chunks.join(''));
}

export function fromBase64(base64: string) {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}
