import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Progress from '../../components/Progress';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObserved } from '../../hooks/useObserved';
import { indexProgress } from '../../store/suggestIndex';

/** Shows while the index catches up with many notes, as after an import, and its children at other times. */
export default function IndexProgress({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const share = useObserved(indexProgress(useWorkspace()));
  return share === null ? (
    children
  ) : (
    <Progress label={t('suggest.reading')} value={share} />
  );
}
