import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/Sheet';
import NearbyPanel from './NearbyPanel';

interface Props {
  noteId: string;
  visible: boolean;
  onClose: () => void;
}

export default function NearbySheet({ noteId, visible, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      scroll={false}
      width={640}
      title={t('graph.nearby.title')}
      onClose={onClose}
    >
      <NearbyPanel noteId={noteId} onLeave={onClose} />
    </Sheet>
  );
}
