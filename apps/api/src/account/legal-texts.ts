import type { LegalName, LegalText } from '@investor-network/contract/account';
import { Injectable } from '@nestjs/common';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { causeOf, OperatorError } from '../common/operator-error';
import { Settings } from '../common/settings';
import privacy from './texts/privacy.md?raw';
import terms from './texts/terms.md?raw';

const legalSettings = z.object({ TERMS_FILE: z.string().optional(), PRIVACY_FILE: z.string().optional() });

const HEADING = /^#{1,6} +(.+)$/m;
/** A line break within a paragraph, which an editor put there: the next line starts no list item or quote. */
const WRAP = /(?<=\S) ?\n(?!\s*(?:\n|[-*•>] |\d+[.)] |$))/g;

/** Members' Markdown has no headings and keeps line breaks, so a document is cut and unwrapped here. */
function toSections(document: string): LegalText {
  const parts = [null, ...document.replace(/\r\n?/g, '\n').split(HEADING)];
  const sections = [];
  for (let at = 0; at < parts.length; at += 2) {
    const section = {
      heading: parts[at]?.trim() ?? null,
      markdown: (parts[at + 1] ?? '').replace(WRAP, ' ').trim(),
    };
    if (section.heading || section.markdown) sections.push(section);
  }
  return { sections };
}

function readOwn(setting: string, path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    throw new OperatorError(`Bad setting: ${setting} must name a UTF-8 text file (${causeOf(error)}).`);
  }
}

/** The terms and the privacy text: the operator's own, or those that come with the product. */
@Injectable()
export class LegalTexts {
  readonly byName: Record<LegalName, LegalText>;

  constructor(settings: Settings) {
    const { TERMS_FILE, PRIVACY_FILE } = settings.read(legalSettings);
    this.byName = {
      terms: toSections(TERMS_FILE ? readOwn('TERMS_FILE', TERMS_FILE) : terms),
      privacy: toSections(PRIVACY_FILE ? readOwn('PRIVACY_FILE', PRIVACY_FILE) : privacy),
    };
  }
}
