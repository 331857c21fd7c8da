// Days are read from their spelling alone, never through Date, so that no time zone can shift them.

export interface DayReading {
  /** YYYY-MM-DD. */
  day: string | null;
  /** Day first, then month first. */
  ambiguousDays: [string, string] | null;
}

// English, then German, French, Spanish, Italian, Portuguese and Dutch, without accents.
const MONTHS = [
  'january januar janner janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mars marzo marco maart',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map(names => names.split(' '));

const YEAR_FIRST =
  /^(\d{4}) ?[-/._年년 ] ?(\d\d?) ?[-/._月월 ] ?(\d\d?)(?!\d)|^(\d{4})(\d\d)(\d\d)(?:\d{4}|\d{6})?(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4})(?!\d)/;
const CLOCK =
  /t?\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|gmt|utc)?(?:[+-]\d\d:?\d\d)?/;

function dayOf(year: number, month: number, day: number): string | null {
  const isLeap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const lengths = [
    31,
    isLeap ? 29 : 28,
    31,
    30,
    31,
    30,
    31,
    31,
    30,
    31,
    30,
    31,
  ];
  if (!(year >= 1000 && day >= 1 && day <= lengths[month - 1])) return null;
  return [year, month, day].map(n => String(n).padStart(2, '0')).join('-');
}

function monthsNamed(words: string[], whole: boolean): number[] {
  const fits = (name: string) =>
    words.some(word => (whole ? name === word : name.startsWith(word)));
  return MONTHS.flatMap((names, index) => (names.some(fits) ? index + 1 : []));
}

function dayWithMonthName(text: string): string | null {
  const date = text.normalize('NFD').replace(/\p{M}/gu, '').replace(CLOCK, ' ');
  const words: string[] = date.match(/[a-z]{3,}/g) ?? [];
  const whole = monthsNamed(words, true);
  const months = whole.length ? whole : monthsNamed(words, false);
  const numbers: string[] = date.match(/\d+/g) ?? [];
  const year = numbers.find(number => number.length === 4);
  const day = numbers.find(number => number.length <= 2);
  return months.length === 1 && numbers.length === 2
    ? dayOf(Number(year), months[0], Number(day))
    : null;
}

function readings(written: string): (string | null)[] {
  if (!written || written.length > 100) return [];
  const text = written.toLowerCase();
  // Past a weekday or the brackets of a link to a daily note.
  const figures = text.replace(/^(?:\[\[|\p{L}+\.?,? )/u, '');
  const yearFirst = YEAR_FIRST.exec(figures);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean).map(Number);
    return [dayOf(year, month, day)];
  }
  const yearLast = YEAR_LAST.exec(figures);
  if (!yearLast) return [dayWithMonthName(text)];
  const [first, second, year] = yearLast.slice(1).map(Number);
  return [dayOf(year, second, first), dayOf(year, first, second)];
}

/** The day that a date's spelling means, if it can mean only one. */
export function readDay(written: string): DayReading {
  const days = [...new Set(readings(written.trim()))].filter(d => d !== null);
  return days.length === 2
    ? { day: null, ambiguousDays: [days[0], days[1]] }
    : { day: days.at(0) ?? null, ambiguousDays: null };
}

/** The YYYY-MM-DD or YYYY_MM_DD that a file's name starts with, as YYYY-MM-DD. */
export function dayInName(path: string): string | null {
  const match = /(?:^|\/)(\d{4})[-_](\d\d)[-_](\d\d)(?!\d)[^/]*$/.exec(path);
  return match && dayOf(Number(match[1]), Number(match[2]), Number(match[3]));
}
