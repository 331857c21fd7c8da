import moment from 'moment';
import i18n from './i18n';

const formats = new Map<string, Intl.DateTimeFormat>();

/** On iOS Hermes takes a calendar only as a part of the locale. */
function formatFor({ calendar, ...options }: Intl.DateTimeFormatOptions) {
  const own = new Intl.DateTimeFormat([], options);
  if (!calendar) return own;
  const [locale] = own.resolvedOptions().locale.split('-u-');
  return new Intl.DateTimeFormat(`${locale}-u-ca-${calendar}`, options);
}

/** A time in the device's own language and order. */
export function spell(time: number, options: Intl.DateTimeFormatOptions) {
  const key = JSON.stringify(options);
  const format = formats.get(key) ?? formatFor(options);
  formats.set(key, format);
  return format.format(time);
}

const daysAgo = (time: number, today?: string) =>
  moment(today).startOf('day').diff(moment(time).startOf('day'), 'days');

const yearUnlessThis = (time: number) =>
  moment().isSame(time, 'year') ? undefined : 'numeric';

export const clockTime = (time: number) =>
  spell(time, { hour: 'numeric', minute: '2-digit' });

export const shortDay = (time: number) =>
  spell(time, { day: 'numeric', month: 'short', year: yearUnlessThis(time) });

/** "Today", "Yesterday", or else a short date. */
export function nearDay(time: number): string {
  const days = daysAgo(time);
  if (days === 0) return i18n.t('common.today');
  return days === 1 ? i18n.t('common.yesterday') : shortDay(time);
}

/** The heading over a group of notes: a day within the last week, and a month before that. */
export function periodOf(time: number, today?: string): string {
  const days = daysAgo(time, today);
  if (days < 0 || days > 6) {
    return spell(time, { month: 'long', year: 'numeric' });
  }
  return days < 2 ? nearDay(time) : spell(time, { weekday: 'long' });
}

/** A card's stamp: the time of day for today, and the date for any other. */
export const stampOf = (time: number, today?: string) =>
  daysAgo(time, today) === 0 ? clockTime(time) : shortDay(time);
