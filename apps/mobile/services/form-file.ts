import { File } from 'expo-file-system';

/** A local file as a part of a multipart body. React Native's XMLHttpRequest streams it from its `uri`. */
export function formFile(uri: string): Promise<Blob> {
  const { name, type } = new File(uri);
  return Promise.resolve({ uri, name, type } as unknown as Blob);
}
