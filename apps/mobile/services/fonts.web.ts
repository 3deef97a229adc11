import serif from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-400-normal.woff2';
import serifStrong from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-600-normal.woff2';
import serifExtended from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-ext-400-normal.woff2';
import serifRanges from '@fontsource/ibm-plex-serif/unicode.json';
import { fonts } from '@investor-network/design-tokens';
import icons from '@/assets/dist/icons.woff2';
import sans from '@/assets/dist/sans-400Regular.woff2';
import sansMedium from '@/assets/dist/sans-500Medium.woff2';
import sansStrong from '@/assets/dist/sans-600SemiBold.woff2';
import sansRange from '@/assets/dist/sans-range.json';
import { FONT_FILES } from '@/constants/font-files';

function addFace(family: string, url: string, descriptors: FontFaceDescriptors) {
  const face = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(face);
  return face;
}

const addPart = (family: string, url: string, unicodeRange: string) =>
  addFace(family, url, { display: 'swap', unicodeRange });

/**
 * Starts loading the Latin part of the feed's faces, a sixth of their size. The browser fetches the rest only for
 * text that needs it, and redraws text as its face arrives, so nothing waits.
 */
export function loadFonts(): Promise<unknown> {
  for (const [family, url] of Object.entries(FONT_FILES)) addFace(family, String(url), { display: 'swap' });
  addPart(fonts.serif, serifExtended, serifRanges['latin-ext']);
  addPart(fonts.serifStrong, serifStrong, serifRanges.latin);
  const faces = [
    addPart(fonts.sans, sans, sansRange),
    addPart(fonts.sansMedium, sansMedium, sansRange),
    addPart(fonts.sansStrong, sansStrong, sansRange),
    addPart(fonts.serif, serif, serifRanges.latin),
    addFace(fonts.icons, icons, { display: 'block' }),
  ];
  void Promise.allSettled(faces.map((face) => face.load()));
  return Promise.resolve();
}
