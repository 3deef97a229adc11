export function saveFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  // Never the file's own type: a page opened from a blob would run with the app's rights.
  const href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
