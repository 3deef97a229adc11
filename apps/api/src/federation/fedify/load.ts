async function importParts() {
  const { stringify } = JSON;
  const { push } = Array.prototype;
  const parts = await import('./parts');
  // Fedify's JSON-LD library swaps these for far slower polyfills in the whole process, for features that it never uses.
  JSON.stringify = stringify;
  Array.prototype.push = push;
  return parts;
}

let loading: ReturnType<typeof importParts> | undefined;

/** Fedify takes most of a second to load, so it waits until another server is involved. */
export const loadFedify = () => (loading ??= importParts());
