import Icon from '../../components/Icon';
import Row, { type RowProps } from '../../components/Row';
import { spoken } from '../../utils/spoken';

/** A row that leads somewhere, and is named by its title alone. */
export default function LinkRow(props: RowProps) {
  return (
    <Row
      aria-label={spoken(props.title, props.detail)}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      {...props}
    />
  );
}
