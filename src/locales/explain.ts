import { Refusal } from '../utils/refusal';
import i18n from './i18n';

/** The sentence to show for a failure. Only a refusal has words of its own: no other error is fit to be read. */
export function explain(error: unknown): string {
  const defaultValue = i18n.t('common.failed');
  if (!(error instanceof Refusal)) return defaultValue;
  const { inNote: title, ...values } = error.values;
  const sentence = i18n.t(error.reason, { ...values, defaultValue });
  return title ? i18n.t('store.inNote', { title, sentence }) : sentence;
}
