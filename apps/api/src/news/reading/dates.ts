const ZONES_BY_HOURS_EAST: [number, string][] = [
  [-10, 'hst'],
  [-9, 'akst'],
  [-8, 'pst akdt'],
  [-7, 'mst pdt'],
  [-6, 'cst mdt'],
  [-5, 'est cdt cot pet'],
  [-4, 'edt ast clt vet'],
  [-3.5, 'nst'],
  [-3, 'adt art brt clst uyt'],
  [-2.5, 'ndt'],
  [-2, 'brst'],
  [1, 'bst cet met mez west wat'],
  [2, 'cest cedt mest mesz eet sast cat'],
  [3, 'eest msk eat idt trt'],
  [3.5, 'irst'],
  [4, 'gst msd'],
  [5, 'pkt'],
  [5.5, 'ist'],
  [5.75, 'npt'],
  [7, 'ict wib'],
  [8, 'sgt hkt myt pht awst wita'],
  [9, 'jst kst'],
  [9.5, 'acst'],
  [10, 'aest'],
  [10.5, 'acdt'],
  [11, 'aedt'],
  [12, 'nzst'],
  [13, 'nzdt'],
];
const ZONE_HOURS = new Map(
  ZONES_BY_HOURS_EAST.flatMap(([hours, names]) => names.split(' ').map((name) => [name, hours] as const)),
);

/** How each month's name starts in English, French, German, Dutch, Spanish, Portuguese, Italian and Russian. */
const MONTHS = [
  /^(jan|ene|gen|янв)/,
  /^(feb|f[eé]v|фев)/,
  /^(m[aä]r|mrz|mrt|maa|мар)/,
  /^(apr|avr|abr|апр)/,
  /^(ma[yig]|mei|ма[йя])/,
  /^(jun|juin|giu|июн)/,
  /^(jul|juil|lug|июл)/,
  /^(aug|ao[uû]|ago|авг)/,
  /^(se[pt]|сен)/,
  /^(o[cktu]t|окт)/,
  /^(nov|ноя)/,
  /^(d[eé][cz]|dic|дек)/,
];

const DAY_FORMS = [
  /(?<!\d)(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/,
  /(?<!\d)(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})/,
  /(?<!\d)(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ -](?:de )?(?<month>\p{L}{3,})[., -]+(?:de )?(?<year>\d{4}|\d\d)(?!\d)/u,
  /(?<month>\p{L}{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?[, ].*?(?<year>\d{4})/u,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
];

const TIME_AND_ZONE =
  /(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))? ?(?:(?<half>[ap])\.?m\b\.?)? ?\(?(?<zone>[a-z]+)?\)? ?(?:(?<sign>[+-])(?<hours>\d\d?):?(?<minutes>\d\d)?(?!\d))?/;

const SLASHED_DAY = /(?<![\d/])(\d\d?)\/(\d\d?)\/(\d{4})/;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function midnightOf({ year = '', month = '', day }: Partial<Record<string, string>>): number | null {
  const monthIndex = /\d/.test(month) ? Number(month) - 1 : MONTHS.findIndex((name) => name.test(month));
  const century = year.length === 4 ? 0 : Number(year) < 70 ? 2000 : 1900;
  // Years such as 0001 and 1970 are what publishing systems print for "no date".
  if (century + Number(year) <= 1970) return null;
  const midnight = new Date(Date.UTC(century + Number(year), monthIndex, Number(day)));
  return midnight.getUTCMonth() === monthIndex ? midnight.getTime() : null;
}

/** In 01/02/2026 either figure may be the month. It is read when only one order gives a day, or the named weekday. */
function readSlashedDay(text: string): number | null {
  const [, first, second, year] = SLASHED_DAY.exec(text) ?? [];
  const orders = [
    midnightOf({ year, month: first, day: second }),
    midnightOf({ year, month: second, day: first }),
  ];
  const days = [...new Set(orders)].filter((day) => day !== null);
  const weekday = WEEKDAYS.findIndex((name) => text.startsWith(name));
  const [day = null, other] =
    days.length > 1 ? days.filter((one) => new Date(one).getUTCDay() === weekday) : days;
  return other === undefined ? day : null;
}

function readDay(text: string): number | null {
  if (SLASHED_DAY.test(text)) return readSlashedDay(text);
  const parts = DAY_FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
  return parts ? midnightOf(parts) : null;
}

function secondsFromUtcMidnight(time: Partial<Record<string, string>>): number | null {
  const { hour, minute, second = 0, half, zone = '', sign, hours, minutes = 0 } = time;
  if (Number(hour) > 24 || Number(minute) > 59 || Number(second) >= 61) return null;
  const hourOfDay = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const hoursEast = sign
    ? Number(`${sign}1`) * (Number(hours) + Number(minutes) / 60)
    : (ZONE_HOURS.get(zone) ?? 0);
  return (hourOfDay - hoursEast) * 3600 + Number(minute) * 60 + Number(second);
}

/**
 * A feed's date as an instant, or null when it is unreadable or ambiguous (01/02/2026). Without a known zone it
 * is UTC. `Date.parse` would use the server's own zone, and knows only American zone names.
 */
export function readDate(written: string): Date | null {
  const text = written.slice(0, 100).toLowerCase().replace(/\s+/g, ' ').trim();
  const time = TIME_AND_ZONE.exec(text);
  const day = readDay(time ? text.replace(time[0], ' ') : text);
  const seconds = time?.groups ? secondsFromUtcMidnight(time.groups) : 0;
  return day === null || seconds === null ? null : new Date(day + Math.round(seconds * 1000));
}
