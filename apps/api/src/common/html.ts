import {
  parseMarkdown,
  type Block,
  type MarkdownOptions,
  type Span,
} from '@investor-network/contract/markdown';
import { createHash } from 'node:crypto';

export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function spanHtml({ text, bold, italic, code, href }: Span): string {
  let html = escapeHtml(text).replaceAll('\n', '<br>');
  if (code) html = `<code>${html}</code>`;
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  return href ? `<a href="${escapeHtml(href)}" rel="nofollow noopener noreferrer">${html}</a>` : html;
}

const spansHtml = (spans: Span[]) => spans.map(spanHtml).join('');

export const paragraphHtml = (...spans: Span[]) => `<p>${spansHtml(spans)}</p>`;

function blockHtml(block: Block): string {
  if ('spans' in block) {
    if (block.kind === 'heading') return `<h2>${spansHtml(block.spans)}</h2>`;
    const paragraph = paragraphHtml(...block.spans);
    return block.kind === 'quote' ? `<blockquote>${paragraph}</blockquote>` : paragraph;
  }
  if (block.kind === 'bullets')
    return `<ul>${block.items.map(({ spans }) => `<li>${spansHtml(spans)}</li>`).join('')}</ul>`;
  const numbers = block.items.map(({ marker }) => parseInt(marker));
  const items = block.items.map(({ spans }, index) => {
    // A browser counts on by itself, which would change a number that was typed out of sequence.
    const isInSequence = index === 0 || numbers[index] === Number(numbers[index - 1]) + 1;
    return `<li${isInSequence ? '' : ` value="${numbers[index]}"`}>${spansHtml(spans)}</li>`;
  });
  return `<ol start="${numbers[0]}">${items.join('')}</ol>`;
}

/** Safe to put in a page: it holds no markup but this file's. */
export const markdownHtml = (markdown: string, options?: MarkdownOptions) =>
  parseMarkdown(markdown, options).map(blockHtml).join('');

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const formatDay = (instant: Date) => DAY_FORMAT.format(instant);

/** The Content-Security-Policy of a page that the server writes: no scripts, forms or frames, and nothing from elsewhere. */
export const pagePolicy = (style: string) =>
  [
    "default-src 'none'",
    "img-src 'self'",
    "font-src 'self'",
    `style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
