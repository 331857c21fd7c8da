import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';

export function useCopy() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const act = useAction();
  return (text: string) =>
    void act(() => sharing.copy(Promise.resolve(text)), t('assist.copied'));
}
