const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const APP = join(__dirname, '..');
const OUTPUT = join(APP, 'assets', 'dist');
const SOURCE_FOLDERS = ['components', 'context', 'hooks', 'navigation', 'screens', 'services'];
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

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

/** Writes the web's icon font, with only the icons that the source names, and their code points. */
module.exports = async function cutIconFont() {
  const words = new Set(quotedWords());
  const used = Object.entries(require(`${ICON_SET}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
    words.has(name),
  );
  const font = await subsetFont(
    readFileSync(require.resolve(`${ICON_SET}/Fonts/MaterialIcons.ttf`)),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
    { targetFormat: 'woff2' },
  );
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(join(OUTPUT, 'icons.woff2'), font);
  writeFileSync(join(OUTPUT, 'icons.json'), JSON.stringify(Object.fromEntries(used)));
};
