import type { PropertyValue } from '../../../notes/types';

const LIST_KEY = /^(?:tags|aliases)$/i;

export function shownValue(value: PropertyValue): string {
  if (Array.isArray(value)) return value.map(shownValue).join(', ');
  if (typeof value !== 'object') return String(value);
  return Object.entries(value ?? {})
    .map(([key, inner]) => `${key}: ${shownValue(inner)}`)
    .join(', ');
}

/** Whether a value comes back the same from one line of text. Any other is edited in the header itself. */
export function fitsOneLine(value: PropertyValue): boolean {
  return Array.isArray(value)
    ? value.every(
        item => typeof item !== 'object' && !/[,\n]/.test(String(item)),
      )
    : value === null ||
        (typeof value !== 'object' && !String(value).includes('\n'));
}

function scalarOf(typed: string): PropertyValue {
  if (typed === 'true' || typed === 'false') return typed === 'true';
  const number = Number(typed);
  return Number.isFinite(number) && String(number) === typed ? number : typed;
}

/** What was typed for a property, as the kind of value that it had before. */
export function typedValue(
  key: string,
  typed: string,
  before?: PropertyValue,
): PropertyValue {
  if (typeof before === 'string') return typed;
  if (!Array.isArray(before) && !LIST_KEY.test(key)) {
    return typed ? scalarOf(typed) : null;
  }
  const items = typed.split(',').map(item => item.trim());
  const kept = [before].flat();
  return items
    .filter(Boolean)
    .map(
      item => kept.find(old => old != null && shownValue(old) === item) ?? item,
    );
}
