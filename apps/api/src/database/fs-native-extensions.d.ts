// Held at 1.5, which has no types of its own, because 1.6 crashes Node 20 on loading.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
