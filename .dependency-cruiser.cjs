module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'feed-knows-no-writer',
      comment: 'News, posts and projects write to the index; the feed imports none of them.',
      severity: 'error',
      from: { path: '^apps/api/src/feed/' },
      to: { path: '^apps/api/src/(news|posts|projects)/' },
    },
    {
      name: 'common-knows-no-feature',
      severity: 'error',
      comment: 'A migration may call a feature to fill a column that SQL cannot work out.',
      from: { path: '^apps/api/src/(common|database)/', pathNot: '/migrations/' },
      to: { path: '^apps/api/src/(?!common/|database/)' },
    },
    {
      name: 'database-knows-nothing-else',
      severity: 'error',
      from: { path: '^apps/api/src/database/', pathNot: '/migrations/' },
      to: { path: '^apps/api/src/(?!database/)' },
    },
    {
      name: 'news-and-ads-know-no-moderation',
      severity: 'error',
      from: { path: '^apps/api/src/(news|ads)/' },
      to: { path: '^apps/api/src/moderation/' },
    },
    { name: 'packages-know-no-app', severity: 'error', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'app-reaches-api-over-http',
      severity: 'error',
      from: { path: '^apps/mobile/' },
      to: { path: '^apps/api/' },
    },
  ],
  options: {
    // Its `paths` lead to the app's `@/` imports.
    tsConfig: { fileName: 'tsconfig.json' },
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|test|node_modules|android|ios)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
