/** Makes an edit once, however often prebuild runs, and stops the build if its place has gone. */
export function editSource(source: string, place: string, replacement: string) {
  if (source.includes(replacement)) return source;
  if (!source.includes(place)) throw new Error(`The calls plugin cannot find: ${place.trim()}`);
  return source.replace(place, () => replacement);
}
