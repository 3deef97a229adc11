const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const APP = join(__dirname, '..');
const OUTPUT = join(APP, 'assets', 'dist');
const SOURCE_FOLDERS = ['components', 'context', 'hooks', 'navigation', 'screens', 'services'];
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const SANS_WEIGHTS = ['400Regular', '500Medium', '600SemiBold'];
/** Europe's Latin alphabets, punctuation, currency signs, and a few symbols. */
const COMMON_LETTERS = 'U+20-17F, U+218-21B, U+2000-206F, U+20A0-20C0, U+2122, U+2190-2193, U+2212';
/** Those that a browser applies unasked. */
const USED_FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

async function cut(source, name, codePoints) {
  const font = await subsetFont(readFileSync(require.resolve(source)), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    keepFeatures: USED_FEATURES,
    noHinting: true,
  });
  writeFileSync(join(OUTPUT, `${name}.woff2`), font);
}

function codePointsIn(unicodeRange) {
  return unicodeRange.split(', ').flatMap((range) => {
    const [first, last = first] = range.match(/[\dA-F]+/g).map((digits) => parseInt(digits, 16));
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  });
}

async function cutSans() {
  for (const weight of SANS_WEIGHTS) {
    const source = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    await cut(source, `sans-${weight}`, codePointsIn(COMMON_LETTERS));
  }
  writeFileSync(join(OUTPUT, 'sans-range.json'), JSON.stringify(COMMON_LETTERS));
}

/** Every quoted word in the source. Those that happen to be an icon's name cost a few bytes each. */
function quotedWords() {
  return SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(APP, folder), { recursive: true })
      .filter((path) => /\.tsx?$/.test(path))
      .flatMap(
        (path) => readFileSync(join(APP, folder, path), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? [],
      ),
  );
}

async function cutIcons() {
  const words = new Set(quotedWords());
  const used = Object.entries(require(`${ICON_SET}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
    words.has(name),
  );
  const codePoints = Object.fromEntries(used);
  await cut(`${ICON_SET}/Fonts/MaterialIcons.ttf`, 'icons', Object.values(codePoints));
  writeFileSync(join(OUTPUT, 'icons.json'), JSON.stringify(codePoints));
}

/** Writes the web's small fonts: the letters that most text needs, and the icons that the source names. */
module.exports = async function cutFonts() {
  mkdirSync(OUTPUT, { recursive: true });
  await cutSans();
  await cutIcons();
};
