import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useShown } from '../context/ShownContext';

/** Names the window after the caller's page, while that shows. */
export function usePageTitle(title: string | undefined) {
  const { t } = useTranslation();
  const { showPage } = useAdapters();
  const shown = useShown();
  useEffect(() => {
    if (shown && title) showPage?.(t('common.windowTitle', { title }));
  }, [showPage, shown, t, title]);
}
