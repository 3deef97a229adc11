import { PRODUCT_NAME } from '@investor-network/contract/product';
import { colors } from '@investor-network/design-tokens';
import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import { escapeHtml } from '../../common/html';
import { LINK_PREVIEW_SIZE, type PreviewContent } from './preview-content';

const MARGIN = 72;
const LOGO = { side: 160, radius: 32, top: 128 };
const WIDTH = LINK_PREVIEW_SIZE.width - 2 * MARGIN;
const BESIDE_LOGO = LOGO.side + 36;

// The fonts come with the server, which may have none of its own. Other scripts fall back on the system's.
const FONTS = {
  sans: { name: 'Inter', file: 'inter/400Regular/Inter_400Regular.ttf' },
  sansStrong: { name: 'Inter SemiBold', file: 'inter/600SemiBold/Inter_600SemiBold.ttf' },
  serif: { name: 'IBM Plex Serif', file: 'ibm-plex-serif/400Regular/IBMPlexSerif_400Regular.ttf' },
  serifStrong: {
    name: 'IBM Plex Serif SemiBold',
    file: 'ibm-plex-serif/600SemiBold/IBMPlexSerif_600SemiBold.ttf',
  },
};

interface Lettering {
  font: keyof typeof FONTS;
  size: number;
  color: string;
  width: number;
  /** The type shrinks until the text is no higher. */
  height: number;
}

/** Text as an image that is cut to its ink. Nothing for text without any, such as a lone joiner. */
async function letter(words: string, { font, size, color, width, height }: Lettering) {
  if (!/[\p{L}\p{N}\p{S}\p{P}]/u.test(words)) return undefined;
  const { name, file } = FONTS[font];
  const fontfile = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
  // Pango reads the text as XML, which cannot hold these characters.
  const markup = `<span foreground="${color}">${escapeHtml(words.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' '))}</span>`;
  const options = { text: markup, fontfile, width, rgba: true, wrap: 'word-char' } as const;
  for (let points = size; ; points = Math.floor(points * 0.88)) {
    const drawn = sharp({ text: { ...options, font: `${name} ${points}` } });
    const { data, info } = await drawn.png().toBuffer({ resolveWithObject: true });
    if (info.height <= height && info.width <= width)
      return { input: data, width: info.width, height: info.height };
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

async function drawLogo({ logo, monogram }: PreviewContent): Promise<Buffer> {
  const { side } = LOGO;
  if (logo) {
    const fitted = sharp(logo).resize(side, side, { fit: 'contain', background: 'white' });
    return fitted.ensureAlpha().composite([logoMask()]).png().toBuffer();
  }
  const initial = await letter(monogram.letter, {
    font: 'serifStrong',
    size: 88,
    color: colors.page,
    width: side,
    height: side,
  });
  return sharp({ create: { width: side, height: side, channels: 4, background: colors[monogram.color] } })
    .composite([...(initial ? [{ input: initial.input }] : []), logoMask()])
    .png()
    .toBuffer();
}

/** The picture that other apps show for a public page's link, as a JPEG. */
export default async function drawLinkPreview(content: PreviewContent): Promise<Buffer> {
  const { title, pitch, filing } = content;
  const layers: OverlayOptions[] = [{ input: await drawLogo(content), left: MARGIN, top: LOGO.top }];
  async function write(
    words: string,
    lettering: Lettering,
    left: number,
    topFor: (height: number) => number,
  ) {
    const drawn = await letter(words, lettering);
    if (drawn) layers.push({ input: drawn.input, left, top: Math.round(topFor(drawn.height)) });
  }

  const line = { width: WIDTH, height: 48 };
  await write(PRODUCT_NAME, { ...line, font: 'serifStrong', size: 32, color: colors.main }, MARGIN, () => 56);
  await write(
    title,
    { font: 'sansStrong', size: 60, color: colors.main, width: WIDTH - BESIDE_LOGO, height: LOGO.side + 16 },
    MARGIN + BESIDE_LOGO,
    (height) => LOGO.top + (LOGO.side - height) / 2,
  );
  await write(
    pitch,
    { font: 'serif', size: 40, color: colors.main, width: WIDTH, height: 160 },
    MARGIN,
    () => 340,
  );
  await write(filing, { ...line, font: 'sans', size: 30, color: colors.gold }, MARGIN, () => 540);

  return sharp({ create: { ...LINK_PREVIEW_SIZE, channels: 3, background: colors.page } })
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
