/** Makes an edit once, however often prebuild runs, and stops the build if the text to replace has gone. */
export function editSource(source: string, anchor: string, replacement: string) {
  if (source.includes(replacement)) return source;
  if (!source.includes(anchor)) throw new Error(`The calls plugin cannot find: ${anchor.trim()}`);
  return source.replace(anchor, () => replacement);
}
