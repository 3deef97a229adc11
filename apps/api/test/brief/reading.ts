import { DateTime } from 'luxon';
import { idsOf, read } from '../feed/items';

export const briefOf = (member, query = {}) => read(member, '/feed/brief', query);

/** The ids in each section. */
export const contentsOf = ({ sections }) =>
  Object.fromEntries(sections.map(({ name, items }) => [name, idsOf(items)]));

export const contents = async (member, query?) => contentsOf(await briefOf(member, query));

export const round = (company: string) => ({
  type: 'funding',
  company,
  amount: 14_000_000,
  currency: 'EUR',
  round: 'series-a',
});

/** Moves the clock on to a time of the next day in a zone. */
export function travelToTomorrow(api, hour: number, zone = 'UTC') {
  const time = DateTime.fromJSDate(api.now(), { zone }).plus({ days: 1 }).set({ hour, minute: 1 });
  api.travel(+time - api.now());
}
