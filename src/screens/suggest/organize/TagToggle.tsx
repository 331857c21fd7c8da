import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import type { SuggestedTag } from '../../../suggest/appraise';
import { useLook } from '../../../theme/look';
import { radius, space, TOUCH } from '../../../theme/tokens';

interface Props {
  offer: SuggestedTag;
  checked: boolean;
  onPress: () => void;
}

export default function TagToggle({ offer, checked, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { tag, isNew, reason } = offer;
  const ink = checked ? 'onTonal' : 'text';
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.toggle,
        { backgroundColor: checked ? colors.tonal : colors.raised },
      ]}
    >
      <Icon name={checked ? 'square-check' : 'square'} size={18} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink} numberOfLines={1}>
          {isNew ? t('suggest.organize.newTag', { tag }) : tag}
        </Text>
        <Text
          variant="caption"
          color={checked ? ink : 'muted'}
          numberOfLines={2}
        >
          {t(`suggest.reason.${reason.kind}`, {
            count: reason.count,
            other: reason.other,
          })}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  words: { flexShrink: 1 },
});
