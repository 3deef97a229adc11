// Apart from project-card.ts, so that showing a card needs no Markdown parser.
import { excerpt, plainText } from './markdown';
import { SUMMARY_FORMAT, type ProjectCard } from './project-card';
import type { PublishableFields } from './project-fields';
import { uploadPath } from './uploads';

const EXCERPT_LENGTH = 280;

/** The summary's first words on one line. Headings are left out: run together they read as nonsense. */
export function summaryExcerpt(summary: string): string {
  const text = plainText(summary.replace(/^#{1,6} (?!\d+ ).*$/gm, '')) || plainText(summary, SUMMARY_FORMAT);
  return excerpt(text.replace(/\s+/g, ' '), EXCERPT_LENGTH);
}

export function cardOf(project: PublishableFields): ProjectCard {
  const { title, oneLiner, logoId, stage, needs, amountSought, amountCommitted, currency } = project;
  const [logoUrl, summary] = [logoId && uploadPath(logoId), summaryExcerpt(project.summary)];
  return { title, oneLiner, logoUrl, summary, stage, needs, amountSought, amountCommitted, currency };
}
