import { shopName, type ProStatus } from '../../../contract/billing';
import { spell } from '../../locales/dates';
import i18n from '../../locales/i18n';
import type { Offer, Period } from '../../platform/ports/billing';

const rate = (price: string, { count, unit }: Period) =>
  i18n.t(`pro.rate.${unit}`, { count, price });

/** Such as "1 week free, then $4.99 a month". */
export function offerInWords({ price, period, opening }: Offer): string {
  const regular = rate(price, period);
  if (!opening) return regular;
  const length = i18n.t(`pro.length.${opening.period.unit}`, {
    count: opening.period.count * opening.cycles,
  });
  if (opening.price === null)
    return i18n.t('pro.freeThen', { length, regular });
  return i18n.t('pro.openingThen', {
    opening:
      opening.cycles > 1 ? rate(opening.price, opening.period) : opening.price,
    length,
    regular,
  });
}

/** How long Pro lasts, or for a free account what it would bring. */
export function termInWords({ term, proExpiresAt }: ProStatus): string {
  if (!term) return i18n.t('pro.summary');
  if (proExpiresAt === null) return i18n.t('pro.term.endless');
  return i18n.t(`pro.term.${term}`, {
    day: spell(proExpiresAt, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
  });
}

/** The store that bills for it, if one does. */
export const sellerOf = ({ source }: ProStatus) =>
  shopName.options.find(shop => shop === source);
