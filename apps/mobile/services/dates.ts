import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

// date-fns throughout, because Hermes has no Intl.RelativeTimeFormat. All are in the device's time zone.

type Instant = string | number | Date;

const HOUR = 60;
const DAY = 24 * HOUR;

/** "5 February", with the year unless it is this one. */
export const formatDay = (instant: Instant) =>
  format(instant, isThisYear(instant) ? 'd MMMM' : 'd MMMM yyyy');

let clock: string | undefined;

/** "14:20" or "2:20 PM", as the device's own clock has it. */
export const formatTime = (instant: Instant) =>
  format(instant, (clock ??= getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm'));

/** "5 February, 14:20" */
export const formatDayAndTime = (instant: Instant) => `${formatDay(instant)}, ${formatTime(instant)}`;

/** For rows: "now", "12m", "3h", "6d", then "5 Feb". */
export function shortAge(instant: Instant, now: Instant = Date.now()): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('common.time.now');
  if (minutes < HOUR) return t('common.time.minutes', { count: minutes });
  if (minutes < DAY) return t('common.time.hours', { count: Math.floor(minutes / HOUR) });
  if (minutes < 7 * DAY) return t('common.time.days', { count: Math.floor(minutes / DAY) });
  return format(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
}

/** For sentences: "just now", "12 minutes ago". */
export function longAge(instant: Instant, now: Instant = Date.now()): string {
  if (differenceInMinutes(now, instant) < 1) return t('common.time.justNow');
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}
