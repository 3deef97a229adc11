import { compile } from 'html-to-text';

/** Only the start of a field is read, so that a huge one costs no more than a long one. */
const MARKUP_READ = 20_000;
const TIMES_ESCAPED = 3;

const HTML_TAGS =
  'a|abbr|article|aside|audio|b|big|blockquote|body|br|button|caption|center|cite|code|dd|del|details|div|dl|dt|em|embed|figcaption|figure|font|footer|form|h[1-6]|head|header|hr|html|i|iframe|img|input|ins|kbd|li|link|main|mark|meta|nav|nobr|noscript|object|ol|p|param|path|picture|pre|q|s|script|section|small|source|span|strike|strong|style|sub|summary|sup|svg|table|tbody|td|tfoot|th|thead|time|tr|tt|u|ul|video|wbr|\\w+:\\w+';
/** A `<` that opens no HTML tag is text, as in "yields <2%" or the ticker in "Acme <ACME.O>". */
const STRAY_BRACKET = new RegExp(`<(?![/!]|(?:${HTML_TAGS})(?:[\\s/>]|$)|[\\w-]+\\s+[\\w-]+=)`, 'gi');
const MARKUP = /<[a-z/!]|&#?\w+;/i;
/** Control characters, halves of surrogate pairs, and invisible marks that reorder or split text. */
export const UNPRINTABLE = /(?!\s)[\p{Cc}\p{Cs}]|[\u00AD\u200B\u202A-\u202E\u2066-\u2069\uFFFD-\uFFFF]/gu;

const formatted = (format: string, selectors: string) =>
  selectors.split(' ').map((selector) => ({ selector, format }));

const stripMarkup = compile({
  wordwrap: false,
  limits: { maxDepth: 40, ellipsis: '' },
  selectors: [
    ...formatted('skip', 'img hr figcaption script style iframe noscript svg video audio form'),
    ...formatted('block', 'h1 h2 h3 h4 h5 h6 ul ol li blockquote pre table tr td th dd dt'),
    ...formatted('inline', 'a'),
  ],
});

function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const start = text.slice(0, length - 1).replace(/\p{Cs}$/u, '');
  const lastSpace = start.lastIndexOf(' ');
  return `${lastSpace > length * 0.8 ? start.slice(0, lastSpace) : start}…`;
}

/** One line of clean text, at most `length` long, from a field that may hold HTML escaped any number of times. */
export function plainText(field: string | undefined, length: number): string {
  let text = (field ?? '').slice(0, MARKUP_READ).replace(UNPRINTABLE, '');
  for (let pass = 0; pass < TIMES_ESCAPED && MARKUP.test(text); pass++) {
    const html = text.replace(/<!\[CDATA\[|\]\]>/g, '').replace(STRAY_BRACKET, '&lt;');
    // A bare ampersand is text too: "AT&T" and "R&D&copy" hold no entity.
    text = stripMarkup(html.replace(/&(?!#?\w+;)/g, '&amp;'));
  }
  return shorten(text.replace(UNPRINTABLE, '').replace(/\s+/g, ' ').trim(), length);
}

/** Addresses of the pictures in a piece of HTML, without counting pixels, icons and share buttons. */
export function picturesIn(html: string | undefined): string[] {
  const tags = (html ?? '').slice(0, MARKUP_READ).match(/<img\s[^<>]*>/gi) ?? [];
  return tags
    .filter(
      (tag) =>
        !/\s(width|height)=["']?\d\d?\b|feedburner|feedsportal|pheedo|emoji|gravatar|pixel|\.gif/i.test(tag),
    )
    .flatMap((tag) => /\ssrc=["']?([^"'\s>]+)/i.exec(tag)?.[1] ?? []);
}
