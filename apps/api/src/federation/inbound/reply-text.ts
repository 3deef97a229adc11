import { excerpt } from '@investor-network/contract/markdown';
import { POST_LIMITS } from '@investor-network/contract/posts';
import { compile } from 'html-to-text';
import { UNPRINTABLE } from '../../news/reading/plain-text';
import type { RemoteNote } from '../fedify/reading';
import { urlOf } from './activity';

/** Only the start is read, so that a huge reply costs no more than a long one. */
const MARKUP_READ = 40_000;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 40, ellipsis: '' },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    ...['a.mention', 'a.hashtag', 'a[rel=tag]'].map((selector) => ({ selector, format: 'inline' })),
    ...['img', 'script', 'style', 'svg'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

const markupToText = (html: string) => convert(html.slice(0, MARKUP_READ)).replace(UNPRINTABLE, '').trim();

/**
 * A remote reply as plain text. No markup survives, and nothing is loaded from the
 * other server: attachments become links.
 */
export function replyText(note: Pick<RemoteNote, 'html' | 'summary' | 'attachments'>): string {
  const warning = markupToText(note.summary);
  const paragraphs = [
    warning && `Content warning: ${warning}`,
    markupToText(note.html),
    note.attachments
      .slice(0, POST_LIMITS.images)
      .flatMap((url) => urlOf(url) ?? [])
      .join('\n'),
  ];
  return excerpt(paragraphs.filter(Boolean).join('\n\n'), POST_LIMITS.body.max);
}
