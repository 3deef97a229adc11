export function base64Of(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error ?? new Error('The file could not be read'));
    reader.onload = () => {
      const url = reader.result as string;
      resolve(url.slice(url.lastIndexOf(',') + 1));
    };
    reader.readAsDataURL(blob);
  });
}
