import serif from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-400-normal.woff2';
import serifStrong from '@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-600-normal.woff2';
import sans from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import sansMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import sansStrong from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { fonts } from '@investor-network/design-tokens';
import { FONT_FILES } from '@/constants/font-files';

const LATIN_FILES = { sans, sansMedium, sansStrong, serif, serifStrong };

/** Loads each face's Latin part, a sixth of its size. The browser fetches the whole only for text that needs it. */
export function loadFonts(): Promise<unknown> {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
  }
  return Promise.all(
    Object.entries(LATIN_FILES).map(([role, url]) => {
      const family = fonts[role as keyof typeof fonts];
      const latin = new FontFace(family, `url("${url}")`, { unicodeRange: ranges.latin });
      document.fonts.add(latin);
      return latin.load();
    }),
  );
}
