const { stringify } = JSON;
const { push } = Array.prototype;

/** Fedify takes most of a second to load, so it waits until another server is involved. */
export async function loadFedify() {
  const parts = await import('./parts');
  // Its JSON-LD library swaps these for far slower polyfills in the whole process, for features that it never uses.
  JSON.stringify = stringify;
  Array.prototype.push = push;
  return parts;
}
