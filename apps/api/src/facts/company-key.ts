import { foldForSearch } from '@investor-network/contract/search-words';
import { isDictionaryWord, places, WORDS } from './lexicon';

const ALWAYS_OPTIONAL = /^(?:group|holdings?|and)$/;
/** Some ligatures fold into many letters, and PostgreSQL refuses a term of over 2,046 bytes. */
const LONGEST_KEY = 200;

/** Whether these words alone still name one company, as "Cisco" does and "General" does not. */
const standAlone = (words: string[]) =>
  words.some((word) => !isDictionaryWord(word) && !places().has(word) && !WORDS.family.has(word));

/**
 * What two spellings of a company's name have in common. Capitals, accents, spaces, punctuation, legal forms and
 * endings such as "Technologies" make no difference. Empty when the name has no letter or digit.
 */
export function companyKey(name: string): string {
  const words =
    foldForSearch(name)
      .replace(/ a\/s\b/, '')
      .replace(/['’]|(?<=\b\p{L})[./](?=\p{L}\b)/gu, '')
      .replaceAll('&', ' and ')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  if (words.length > 1 && words[0] === 'the') words.shift();
  while (words.length > 1) {
    const last = words.at(-1) ?? '';
    const isSuffix = WORDS['legal-form'].has(last) || ALWAYS_OPTIONAL.test(last);
    // One letter is no name, so "X Corp" and "X Holdings" keep a suffix, the same for both.
    if (words.length === 2 && words[0]?.length === 1) {
      if (isSuffix) words[1] = 'corp';
      break;
    }
    if (!isSuffix && !(WORDS['optional-ending'].has(last) && standAlone(words.slice(0, -1)))) break;
    words.pop();
  }
  const key = words.join('');
  return key.length > LONGEST_KEY ? [...key].slice(0, LONGEST_KEY).join('') : key;
}
