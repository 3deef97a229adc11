import { createHash } from 'node:crypto';
import { VOCABULARY_FILES } from '../tagging/vocabulary';
import LISTED from './listed-companies.tsv?raw';
import WORD_LISTS from './words.txt?raw';

/** Raise this with any change to the code of tagging or facts that can change what is read from an item. */
const RULES_REVISION = 4;

/** Changes whenever the same text could get other tags, companies or an event. */
export const TAGGER_VERSION = createHash('sha256')
  .update(JSON.stringify([RULES_REVISION, VOCABULARY_FILES, WORD_LISTS, LISTED]))
  .digest('hex')
  .slice(0, 12);
