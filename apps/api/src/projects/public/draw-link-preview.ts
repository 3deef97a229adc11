import { PRODUCT_NAME } from '@investor-network/contract/product';
import { monogramOf, summaryExcerpt } from '@investor-network/contract/project-card';
import { excerpt } from '@investor-network/contract/markdown';
import { PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import { colors } from '@investor-network/design-tokens';
import { createRequire } from 'node:module';
import type { OverlayOptions } from 'sharp';
import { escapeHtml } from '../../common/html';
import { publicListingOf } from './public-listing';
import type { PublicProject } from './public-projects';

export const LINK_PREVIEW_SIZE = { width: 1200, height: 630 } as const;

/** Changes whenever the picture would. */
export const previewVersionOf = ({ revision, isLive }: PublicProject) => `${revision}${isLive ? '' : '-ended'}`;

const MARGIN = 72;
const LOGO = { side: 160, radius: 32, top: 128 };
const WIDTH = LINK_PREVIEW_SIZE.width - 2 * MARGIN;
const BESIDE_LOGO = LOGO.side + 36;

// The fonts come with the server, which may have none of its own. Other scripts fall back on the system's.
const FONTS = {
  sans: { name: 'Inter', file: 'inter/400Regular/Inter_400Regular.ttf' },
  sansStrong: { name: 'Inter SemiBold', file: 'inter/600SemiBold/Inter_600SemiBold.ttf' },
  serif: { name: 'IBM Plex Serif', file: 'ibm-plex-serif/400Regular/IBMPlexSerif_400Regular.ttf' },
  serifStrong: { name: 'IBM Plex Serif SemiBold', file: 'ibm-plex-serif/600SemiBold/IBMPlexSerif_600SemiBold.ttf' },
};

interface Lettering {
  font: keyof typeof FONTS;
  size: number;
  color: string;
  width: number;
  /** The type shrinks until the text is no higher. */
  height: number;
}

const loadSharp = async () => (await import('sharp')).default;

/** Text as an image that is cut to its ink. Nothing for text without any, such as a lone joiner. */
async function letter(words: string, { font, size, color, width, height }: Lettering) {
  if (!/[\p{L}\p{N}\p{S}\p{P}]/u.test(words)) return undefined;
  const sharp = await loadSharp();
  const { name, file } = FONTS[font];
  const fontfile = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
  // Pango reads the text as XML, which cannot hold these characters.
  const markup = `<span foreground="${color}">${escapeHtml(words.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' '))}</span>`;
  const options = { text: markup, fontfile, width, rgba: true, wrap: 'word-char' } as const;
  for (let points = size; ; points = Math.floor(points * 0.88)) {
    const drawn = sharp({ text: { ...options, font: `${name} ${points}` } });
    const { data, info } = await drawn.png().toBuffer({ resolveWithObject: true });
    if (info.height <= height && info.width <= width) return { input: data, width: info.width, height: info.height };
    if (points < size / 3) return undefined;
  }
}

/** Opaque within a square with round corners. */
function logoMask(): OverlayOptions {
  const { side, radius } = LOGO;
  const pixels = Buffer.alloc(side * side * 4);
  const pastCentre = (at: number) => Math.max(0, Math.abs(at + 0.5 - side / 2) - (side / 2 - radius));
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const inside = radius + 0.5 - Math.hypot(pastCentre(x), pastCentre(y));
      pixels[(y * side + x) * 4 + 3] = 255 * Math.min(1, Math.max(0, inside));
    }
  }
  return { input: pixels, raw: { width: side, height: side, channels: 4 }, blend: 'dest-in' };
}

async function drawLogo(project: PublicProject, logo: Buffer | undefined): Promise<Buffer> {
  const sharp = await loadSharp();
  const { side } = LOGO;
  if (logo) {
    const fitted = sharp(logo).resize(side, side, { fit: 'contain', background: 'white' });
    return fitted.ensureAlpha().composite([logoMask()]).png().toBuffer();
  }
  const monogram = monogramOf(project);
  const initial = await letter(monogram.letter, { font: 'serifStrong', size: 88, color: colors.page, width: side, height: side });
  return sharp({ create: { width: side, height: side, channels: 4, background: colors[monogram.color] } })
    .composite([...(initial ? [{ input: initial.input }] : []), logoMask()])
    .png()
    .toBuffer();
}

/** The picture that other apps show for a public page's link, as a JPEG. It holds nothing that the page lacks. */
export async function drawLinkPreview(project: PublicProject, logo: Buffer | undefined): Promise<Buffer> {
  const sharp = await loadSharp();
  const listing = project.isLive ? publicListingOf(project) : undefined;
  const layers: OverlayOptions[] = [{ input: await drawLogo(project, logo), left: MARGIN, top: LOGO.top }];
  async function write(words: string, lettering: Lettering, left: number, topFor: (height: number) => number) {
    const drawn = await letter(words, lettering);
    if (drawn) layers.push({ input: drawn.input, left, top: Math.round(topFor(drawn.height)) });
  }

  const line = { width: WIDTH, height: 48 };
  await write(PRODUCT_NAME, { ...line, font: 'serifStrong', size: 32, color: colors.main }, MARGIN, () => 56);
  await write(
    project.title,
    { font: 'sansStrong', size: 60, color: colors.main, width: WIDTH - BESIDE_LOGO, height: LOGO.side + 16 },
    MARGIN + BESIDE_LOGO,
    (height) => LOGO.top + (LOGO.side - height) / 2,
  );
  const pitch = listing
    ? (listing.oneLiner ?? excerpt(summaryExcerpt(listing.summary), PROJECT_LIMITS.oneLiner.max))
    : 'This listing has ended.';
  await write(pitch, { font: 'serif', size: 40, color: colors.main, width: WIDTH, height: 160 }, MARGIN, () => 340);
  await write(listing?.filing ?? '', { ...line, font: 'sans', size: 30, color: colors.gold }, MARGIN, () => 540);

  return sharp({ create: { ...LINK_PREVIEW_SIZE, channels: 3, background: colors.page } })
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
