import { t } from 'i18next';

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function listInWords(words: string[]): string {
  const [first, last = ''] = [words.slice(0, -1).join(', '), words.at(-1)];
  return first ? t('common.list', { first, last }) : last;
}
