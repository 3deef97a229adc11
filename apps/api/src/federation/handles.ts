import { HANDLE_LENGTH } from '@investor-network/contract/federation';

/** Spelled in Latin letters, whatever the name's script. It leaves room for six digits, in case it is taken. */
export async function handleFromName(displayName: string): Promise<string> {
  // Its tables take megabytes, and few requests need them.
  const { default: anyAscii } = await import('any-ascii');
  // Without symbols, which it would spell out: a rocket as `:rocket:`.
  const letters = displayName.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]/gu, ' ');
  const words =
    anyAscii(letters)
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z\d]+/g) ?? [];
  const handle = words
    .join('_')
    .slice(0, HANDLE_LENGTH.max - 6)
    .replace(/_$/, '');
  return handle.length < HANDLE_LENGTH.min ? [...words, 'member'].join('_') : handle;
}
