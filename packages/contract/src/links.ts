import { z } from 'zod';

export const LINK_LENGTH = 2000;

const RULE = 'Enter a web address, such as example.com';
/** The digit keeps "example.com:8080" from being read as a scheme. */
const SCHEME = /^[a-z][\w+.-]*:(?!\d)/i;
/** As zod's own rule, but a last part such as `xn--p1ai` (.рф) counts too. */
const DOMAIN = /^([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/i;

/** An http or https address as people type it: "example.com" becomes `https://example.com/`. */
export const webLinkSchema = z
  .string(RULE)
  .trim()
  .regex(/^\S+$/, { error: RULE, abort: true })
  .overwrite((typed) => (SCHEME.test(typed) ? typed : `https://${typed}`))
  .regex(/^https?:\/\//i, { error: RULE, abort: true })
  .pipe(z.url({ hostname: DOMAIN, normalize: true, error: RULE, abort: true }))
  .refine((link) => link.length <= LINK_LENGTH, `An address can have at most ${LINK_LENGTH} characters`)
  // "https://bank.example@evil.example" reads as one site and opens another.
  .refine((link) => !/^https?:\/\/[^/]*@/.test(link), 'Enter a web address without a user name or @');

/** Links in the order given. Blank entries are dropped, and repeats count once. */
export function webLinks(max: number) {
  return z
    .array(
      z
        .string(RULE)
        .transform((typed) => typed.trim() || undefined)
        .pipe(webLinkSchema.optional()),
      'Send the links as a list',
    )
    .transform((links) => [...new Set(links.filter((link) => link !== undefined))])
    .refine((links) => links.length <= max, `Add at most ${max} links`);
}

/** A link as it is shown: `https://www.example.com/team/` reads "example.com/team". */
export const linkLabel = (link: string) => link.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
