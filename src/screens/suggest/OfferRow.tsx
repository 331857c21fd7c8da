import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import type { Source } from '../../suggest/appraise';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { radius, space, TOUCH } from '../../theme/tokens';

const ICONS = {
  radio: ['circle', 'circle-dot'],
  checkbox: ['square', 'square-check'],
} as const;

interface Props {
  role: keyof typeof ICONS;
  title: string;
  detail?: string;
  checked: boolean;
  source?: Source;
  isNew?: boolean;
  onPress: () => void;
  onDismiss?: () => void;
}

export default function OfferRow({
  role,
  checked,
  source = 'device',
  isNew,
  onDismiss,
  ...row
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const ink = checked ? 'onTonal' : 'accent';
  const cramped = useCramped();
  const badges = (isNew || source !== 'device') && (
    <View style={styles.badges}>
      {source !== 'device' && (
        <View style={styles.source}>
          <Icon name="sparkles" size={13} color={ink} />
          <Text variant="tiny" color={ink}>
            {t('suggest.fromModel')}
          </Text>
        </View>
      )}
      {isNew && (
        <Text
          variant="tiny"
          color="onTonal"
          style={[styles.newBadge, checked && styles.onChecked]}
        >
          {t('suggest.new')}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.frame}>
      <Row
        {...row}
        role={role}
        aria-checked={checked}
        selected={checked}
        strong={role === 'checkbox'}
        fill="raised"
        icon={ICONS[role][Number(checked)]}
        style={[
          styles.row,
          cramped
            ? (onDismiss || badges) && styles.aboveButton
            : onDismiss && styles.besideButton,
        ]}
        trailing={!cramped && badges}
      />
      <View style={[styles.corner, cramped && styles.below]}>
        {cramped && badges}
        {onDismiss && (
          <IconButton
            icon="x"
            color={checked ? 'onTonal' : 'muted'}
            label={t('suggest.dismissTag', { tag: row.title })}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    frame: { justifyContent: 'center' },
    row: { minHeight: 52, gap: 12, paddingHorizontal: 14, paddingVertical: 6 },
    besideButton: { paddingEnd: TOUCH },
    aboveButton: { paddingBottom: TOUCH },
    corner: {
      position: 'absolute',
      end: 0,
      flexDirection: 'row',
      pointerEvents: 'box-none',
    },
    below: { bottom: 0, height: TOUCH, paddingEnd: space.sm },
    badges: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    source: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    newBadge: {
      overflow: 'hidden',
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.tag,
      backgroundColor: colors.tonal,
    },
    onChecked: { backgroundColor: colors.card },
  });
