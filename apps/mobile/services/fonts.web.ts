import serif from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-400-normal.woff2';
import serifStrong from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-600-normal.woff2';
import sans from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import sansMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import sansStrong from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { fonts } from '@investor-network/design-tokens';
import icons from '@/assets/dist/icons.woff2';
import { FONT_FILES } from '@/constants/font-files';

function addFace(family: string, url: string, descriptors: FontFaceDescriptors) {
  const face = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(face);
  return face;
}

const addLatin = (family: string, url: string) =>
  addFace(family, url, { display: 'swap', unicodeRange: ranges.latin });

/**
 * Starts loading the Latin part of the feed's faces, a sixth of their size. The browser fetches the rest only for
 * text that needs it, and redraws text as its face arrives, so nothing waits.
 */
export function loadFonts(): Promise<unknown> {
  for (const [family, url] of Object.entries(FONT_FILES)) addFace(family, String(url), { display: 'swap' });
  addLatin(fonts.serifStrong, serifStrong);
  const faces = [
    addLatin(fonts.sans, sans),
    addLatin(fonts.sansMedium, sansMedium),
    addLatin(fonts.sansStrong, sansStrong),
    addLatin(fonts.serif, serif),
    addFace(fonts.icons, icons, { display: 'block' }),
  ];
  void Promise.allSettled(faces.map((face) => face.load()));
  return Promise.resolve();
}
