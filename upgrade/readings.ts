/** What each member reads before and after the upgrade. */
const pathsOf = ({ founder, live, closed, pending, draft, post, deal, thread, stories }) => ({
  founder: [
    '/me',
    '/me/federation',
    '/purchases',
    '/projects/mine',
    ...[live, closed, pending, draft].map(({ id }) => `/projects/${id}`),
    '/deals/mine',
    '/notices',
    '/chats',
    '/me/data',
  ],
  investor: [
    '/me',
    '/purchases',
    '/blocks',
    '/feed?limit=50',
    '/feed?kind=post&limit=50',
    '/feed?kind=post&industry=travel-hospitality&region=global&topic=ideas',
    '/feed?scope=saved',
    '/feed/views',
    '/feed/mutes',
    `/news/${stories.saved.id}`,
    `/members/${founder.id}`,
    '/projects?limit=50',
    `/posts/${post.id}`,
    `/posts/${post.id}/comments`,
    '/deals',
    `/deals/${deal.id}`,
    '/matches?type=user',
    '/matches?type=project',
    '/assistant/threads',
    `/assistant/threads/${thread.id}/messages`,
    '/me/data',
  ],
  moderator: [
    '/moderation/deals',
    '/moderation/reports',
    '/moderation/log',
    '/news-sources?limit=50',
    '/ads/all',
  ],
});

/** Every reading, by a name such as `founder /me`. */
export async function readEverything(filled) {
  const readings = {};
  for (const [name, paths] of Object.entries(pathsOf(filled)))
    for (const path of paths) readings[`${name} ${path}`] = await filled[name].api.get(path);
  // The download's lists have no stated order.
  for (const name of ['founder', 'investor'])
    for (const list of Object.values(readings[`${name} /me/data`]).filter(Array.isArray))
      list.sort((a, b) => String(a.id).localeCompare(String(b.id)));
  return readings;
}

/** Fields that nobody stored, and that a later release may work out otherwise. Each needs its reason. */
const DERIVED = [
  // The time of the download, and cursors, whose form is private to a release.
  /\.(madeAt|nextCursor)$/,
  // A row's excerpt of the summary. The whole text is read from each project.
  /\/projects\?.*\.summary$/,
  // A count of the moment, which the download no longer holds. The views' own list is read too.
  /\/me\/data\.views\.\d+\.newCount$/,
  // News is tagged again after an upgrade.
  /\/news\/.*\.(industries|regions|topics|reasons)$/,
];

const NEWS_TAGS = ['industries', 'regions', 'topics'];

/** Lists what `before` has and `after` lacks or changes. `after` may have more fields. */
export function losses(before, after, path = '') {
  if (DERIVED.some((pattern) => pattern.test(path))) return [];
  const lost = [
    `${path}: ${JSON.stringify(before)?.slice(0, 200)} became ${JSON.stringify(after)?.slice(0, 200)}`,
  ];
  if (typeof before !== 'object' || before === null) return before === after ? [] : lost;
  if (typeof after !== 'object' || after === null) return lost;
  if (Array.isArray(before) && before.length !== after.length)
    return [`${path}: ${before.length} entries became ${after.length}`];
  return Object.keys(before)
    .filter((key) => !(before.kind === 'news' && NEWS_TAGS.includes(key)))
    .flatMap((key) => losses(before[key], after[key], `${path}.${key}`));
}
