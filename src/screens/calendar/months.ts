import { CalendarDate, getDayOfWeek, parseDate } from '@internationalized/date';
import { spell } from '../../locales/dates';

// Days are YYYY-MM-DD, and are counted without a clock, so that no zone or clock change can shift them.

export const dayAfter = (
  day: string,
  step: { days?: number; months?: number; years?: number },
) => parseDate(day).add(step).toString();

export const isSameMonth = (a: string, b: string) =>
  a.slice(0, 7) === b.slice(0, 7);

/** The whole weeks that cover a day's month, each from the locale's first weekday. */
export function weeksAround(
  day: string,
  locale = Intl.DateTimeFormat().resolvedOptions().locale,
): string[][] {
  const { year, month } = parseDate(day);
  const first = new CalendarDate(year, month, 1);
  // Without Intl.Locale, as on a phone, the library would take a script such as "Hans" for the region.
  const before = getDayOfWeek(first, locale.replace(/-[A-Z][a-z]{3}\b/, ''));
  const length = Math.ceil((before + first.calendar.getDaysInMonth(first)) / 7);
  return Array.from({ length }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) =>
      first.add({ days: week * 7 + weekday - before }).toString(),
    ),
  );
}

export const spellDay = (day: string, options: Intl.DateTimeFormatOptions) =>
  spell(Date.parse(day), { ...options, timeZone: 'UTC', calendar: 'gregory' });
