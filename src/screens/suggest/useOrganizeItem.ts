import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import type { MenuItem } from '../../context/OverlayContext';
import { goTo } from '../../navigation/go';

/** Gives the menu item that opens Auto-organize, for some notes or for the whole workspace. */
export function useOrganizeItem() {
  const { t } = useTranslation();
  const { proActive } = useAccount().pro;
  return useCallback(
    (noteIds?: string[]): MenuItem => ({
      icon: 'wand-sparkles',
      label: t('suggest.organize.title'),
      run: () => (proActive ? goTo('Organize', { noteIds }) : goTo('Paywall')),
    }),
    [proActive, t],
  );
}
