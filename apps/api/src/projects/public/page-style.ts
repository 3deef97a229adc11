import { MONOGRAM_COLORS } from '@investor-network/contract/project-card';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { PUBLIC_PAGES } from './public-url';

const FACES = [
  { family: 'Inter', source: 'inter', weights: [400, 600] },
  { family: 'IBM Plex Serif', source: 'ibm-plex-serif', weights: [400, 600] },
].flatMap(({ family, source, weights }) =>
  weights.map((weight) => ({ family, source, weight, file: `${source}-latin-${weight}-normal.woff2` })),
);

/** The module path of each font file that the page links to, by its name. */
export const PAGE_FONTS = new Map(
  FACES.map(({ source, file }) => [file, `@fontsource/${source}/files/${file}`]),
);

const fontFaces = FACES.map(
  ({ family, weight, file }) =>
    `@font-face { font-family: "${family}"; font-weight: ${weight}; font-display: swap; src: url(${PUBLIC_PAGES}/fonts/${file}); }`,
);

export const PAGE_STYLE = `
${fontFaces.join('\n')}
:root { color-scheme: dark; --serif: "IBM Plex Serif", Georgia, serif; }
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; min-height: 100dvh; max-width: ${sizes.column}px; margin: auto;
  background: ${colors.page}; color: ${colors.main}; font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, ul, ol, blockquote { margin: 0; }
h1, p, li, b, small, .prose h2 { unicode-bidi: plaintext; }
a { color: ${colors.link}; }
b, strong { font-weight: 600; }
small { display: block; color: ${colors.faint}; font-size: .75rem; line-height: 1.5; }
small a { color: inherit; }
header { padding: ${space.xs}px ${space.gutter}px; }
header a { display: inline-flex; align-items: center; min-height: ${sizes.target}px; color: inherit;
  font: 600 1.2rem var(--serif); text-decoration: none; }
main { flex: 1; display: flex; flex-direction: column; gap: ${space.lg}px; padding: 0 ${space.gutter}px ${space.xxl}px; }
h1 { margin-bottom: ${space.xs}px; font-size: 1.375rem; font-weight: 600; line-height: 1.27; letter-spacing: -.2px; }
section { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${space.sm}px; margin-top: ${space.xs}px; }
section > h2 { color: ${colors.faint}; font-size: .8125rem; font-weight: 600; letter-spacing: .5px; text-transform: uppercase; }
.row { display: flex; align-items: center; gap: ${space.md}px; min-height: ${sizes.target}px; }
.logo, .avatar { flex: none; display: grid; place-items: center; }
.logo { width: 56px; height: 56px; border-radius: 11px; object-fit: contain; background: white; color: ${colors.page};
  font: 600 28px var(--serif); }
${MONOGRAM_COLORS.map((name) => `.on-${name} { background: ${colors[name]}; }`).join(' ')}
.avatar { width: 40px; height: 40px; border-radius: 50%; object-fit: cover; background: ${colors.raised};
  color: ${colors.accent}; font-weight: 600; }
.row b { display: block; font-size: .875rem; }
.prose { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${space.md}px; font: 1.125rem/1.55 var(--serif); }
.prose h2 { margin-top: ${space.xs}px; font: 600 1.0625rem/1.3 Inter, system-ui, sans-serif; }
.prose blockquote { padding-left: ${space.md}px; border-left: 3px solid ${colors.edge}; color: ${colors.supporting}; }
.tiles { display: flex; flex-wrap: wrap; gap: ${space.sm}px; padding: 0; list-style: none; }
.figure, .note, .chip { background: ${colors.raised}; border-radius: ${radii.box}px; }
.figure { flex: 1 1 6rem; padding: ${space.md}px; }
.figure b { display: block; font-size: 1.1875rem; }
.chip { padding: ${space.sm}px 14px; border-radius: ${radii.chip}px; font-size: .875rem; }
.picture { flex: 1 1 40%; min-width: 0; }
.picture img { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: contain; background: ${colors.raised}; border-radius: ${radii.box}px; }
.note { padding: ${space.md}px 14px; color: ${colors.supporting}; font-size: .875rem; }
.note svg { flex: none; }
footer { position: sticky; bottom: 0; padding: ${space.md}px ${space.gutter}px ${space.lg}px; background: ${colors.page};
  border-top: 1px solid ${colors.rule}; }
footer a { display: grid; place-items: center; min-height: ${sizes.control}px; padding: ${space.sm}px ${space.xl}px;
  border-radius: ${radii.box}px; background: ${colors.accent}; color: ${colors.page}; font-weight: 600;
  text-align: center; text-decoration: none; }`;
