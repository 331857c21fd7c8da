import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row, { type RowProps } from '../../components/Row';
import type { WorkspaceLocation } from '../../store/types';
import { useSize } from '../../theme/size';
import { radius } from '../../theme/tokens';
import { kindIcons } from './places';

interface Props extends Partial<RowProps> {
  kind: WorkspaceLocation['kind'];
}

/** One of the places where a workspace can be kept. */
export default function KindRow({ kind, ...row }: Props) {
  const { t } = useTranslation();
  const device = useSize() === 'phone' ? 'smartphone' : 'monitor';
  return (
    <Row
      strong
      fill="card"
      icon={kind === 'local' ? device : kindIcons[kind]}
      title={t(`workspaces.kind.${kind}.title`)}
      detail={t(`workspaces.kind.${kind}.detail`)}
      style={styles.row}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, borderRadius: radius.card },
});
