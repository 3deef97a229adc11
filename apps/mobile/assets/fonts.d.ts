/** On the web, Metro gives an asset's address. */
declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '@/assets/dist/sans-range.json' {
  const unicodeRange: string;
  export default unicodeRange;
}

declare module '@/assets/dist/icons.json' {
  const codePoints: Record<string, number>;
  export default codePoints;
}
