type Fields = Record<string, unknown>;

/** Raise it, and add a rule below, when a saved answer gains a field that screens rely on. */
export const SAVED_COPY_VERSION = 2;

const LISTING_PARTS = {
  ...{ oneLiner: null, sector: null, country: null, website: null, deck: null, publicUrl: null },
  ...{ instrument: null, minimumTicket: null, amountCommitted: null, traction: [], team: [], links: [] },
};

/** A record that has all of `has` gets whichever of `defaults` it lacks. */
const ADDED_FIELDS: { has: string[]; defaults: Fields }[] = [
  { has: ['industries', 'regions'], defaults: { sectors: [], countries: [] } },
  { has: ['industries', 'goals'], defaults: { firm: null, about: null, links: [] } },
  { has: ['email', 'isOnboarded'], defaults: { timeZone: null } },
  { has: ['topics', 'kinds'], defaults: { rounds: [] } },
  { has: ['topics', 'headline'], defaults: { companies: [], event: null } },
  { has: ['topics', 'expiresAt'], defaults: { ended: false } },
  { has: ['title', 'stage'], defaults: { summary: '', needs: [] } },
  { has: ['isOwn', 'owner'], defaults: { ...LISTING_PARTS, logoUrl: null, imageUrls: [] } },
  {
    has: ['isOwn', 'revision'],
    defaults: {
      ...LISTING_PARTS,
      logoId: null,
      imageIds: [],
      deckAccess: 'on-request',
      isPublic: false,
      laterChanges: null,
    },
  },
  { has: ['filter', 'seenMarker'], defaults: { alertOnNews: false } },
];

/** Results that an earlier version saved, in today's shapes. */
export function upgraded(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(upgraded);
  if (typeof value !== 'object' || value === null) return value;
  const added = ADDED_FIELDS.filter(({ has }) => has.every((name) => name in value));
  return Object.fromEntries([
    ...added.flatMap(({ defaults }) => Object.entries(defaults)),
    ...Object.entries(value).map(([name, field]) => [name, upgraded(field)]),
  ]);
}
