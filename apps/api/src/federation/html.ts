import { parseMarkdown, type Block, type Span } from '@investor-network/contract/markdown';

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
    const paragraph = paragraphHtml(...block.spans);
    return block.kind === 'quote' ? `<blockquote>${paragraph}</blockquote>` : paragraph;
  }
  const items = block.items.map(({ spans }) => `<li>${spansHtml(spans)}</li>`).join('');
  if (block.kind === 'bullets') return `<ul>${items}</ul>`;
  return `<ol start="${parseInt(block.items[0]?.marker ?? '1')}">${items}</ol>`;
}

export const markdownHtml = (markdown: string) => parseMarkdown(markdown).map(blockHtml).join('');

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const formatDay = (instant: Date) => DAY_FORMAT.format(instant);
