import { i18n } from '@/i18n';

/** A calendar date, `YYYY-MM-DD`. It has no time zone, and string order is chronological order. */
export type IsoDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;

// Only numeric parts are read from Intl, because its month names and punctuation vary with the OS.
const parisFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Paris',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function getParisDateTime(timestamp: string | Date): { date: IsoDate; time: string } {
  const parts = parisFormat.formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the calendar date of `timestamp` in Europe/Paris, the time zone in which the server dates documents. */
export function getParisDate(timestamp: string | Date): IsoDate {
  return getParisDateTime(timestamp).date;
}

export function getToday(): IsoDate {
  return getParisDate(new Date());
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** "janvier", or "janv." in the short style. */
export function formatMonth(date: IsoDate, style: 'long' | 'short' = 'long'): string {
  const monthName = i18n.t(`dates.${style}Months`, { returnObjects: true })[Number(date.slice(5, 7)) - 1];
  if (!monthName) {
    throw new RangeError(`date=${date} is not in YYYY-MM-DD format`);
  }
  return monthName;
}

function formatDayAndMonth(date: IsoDate, style: 'long' | 'short'): string {
  const day = Number(date.slice(8, 10));
  return `${day === 1 ? '1er' : day}\u00A0${formatMonth(date, style)}`;
}

function getYear(date: IsoDate): string {
  return date.slice(0, 4);
}

/** "8 février 2027". */
export function formatLongDate(date: IsoDate): string {
  return `${formatDayAndMonth(date, 'long')} ${getYear(date)}`;
}

/** "8 févr.", followed by the year when it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate = getToday()): string {
  const dayAndMonth = formatDayAndMonth(date, 'short');
  return getYear(date) === getYear(today) ? dayAndMonth : `${dayAndMonth} ${getYear(date)}`;
}

/** "hier", "aujourd’hui", "demain", or the short date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate = getToday()): string {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
  return key ? i18n.t(key) : formatShortDate(date, today);
}

/** Formats an API timestamp in Europe/Paris: "aujourd’hui, 14:32". */
export function formatTimestamp(timestamp: string, today: IsoDate = getToday()): string {
  const { date, time } = getParisDateTime(timestamp);
  return `${formatRelativeDate(date, today)}, ${time}`;
}
