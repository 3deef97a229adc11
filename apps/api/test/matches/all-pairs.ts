// The formula as the docs state it, on plain lists and for every pair. It shares no code with the product.

const SOUGHT_BY = {
  investor: ['investor', 'raise-capital'],
  founder: ['co-founder', 'find-co-founder', 'invest', 'advise'],
  entrepreneur: ['co-founder', 'find-co-founder', 'invest', 'advise', 'find-partners'],
  analyst: ['advisor', 'find-advisor'],
};

const shared = (one, other) => one.filter((id) => other.includes(id)).length;
const seeks = (one, other) => shared(one.needs, SOUGHT_BY[other.role]) > 0;

export const rounded = (score) => Math.round(score * 1e9) / 1e9;

export function scoreOf(one, other) {
  const industries = shared(one.industries, other.industries);
  return rounded(
    (0.5 * industries) / (one.industries.length + other.industries.length - industries) +
      (0.2 * shared(one.regions, other.regions)) / Math.min(one.regions.length, other.regions.length) +
      (seeks(one, other) || seeks(other, one) ? 0.3 : 0),
  );
}

/** Every member and active project, with the number that breaks ties. */
export const everyTarget = (api) =>
  api.sql(
    `SELECT target.*, number FROM (
       SELECT 'user' AS type, id, id AS owner, is_visible AS "isShown", role, industries, regions, goals AS needs
       FROM members WHERE is_onboarded
       UNION ALL
       SELECT 'project', p.id, m.id, is_visible AND expires_at > $1, role, ARRAY[industry], ARRAY[region], needs
       FROM projects p JOIN members m ON m.id = owner_id WHERE state = 'active'
     ) target LEFT JOIN match_candidates ON target_id = target.id`,
    [api.now()],
  );

export const rankedFor = (viewer, targets) =>
  targets
    .map(({ id, number, ...target }) => ({ id, number, score: scoreOf(viewer, target) }))
    .filter(({ score }) => score >= 0.35)
    .sort((a, b) => b.score - a.score || b.number - a.number);
