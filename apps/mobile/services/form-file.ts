import { File } from 'expo-file-system';

/** A local file as a part of a multipart body. React Native's XMLHttpRequest streams it from its `uri`. */
export function formFile(uri: string, name?: string): Promise<Blob> {
  const file = new File(uri);
  return Promise.resolve({ uri, name: name ?? file.name, type: file.type } as unknown as Blob);
}
