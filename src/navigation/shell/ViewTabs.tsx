import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import { showView } from '../go';
import { views } from '../views';

interface Props {
  here: string;
  wordless?: boolean;
  style: StyleProp<ViewStyle>;
  tabStyle?: StyleProp<ViewStyle>;
}

/** The five views as icons with a pill behind the active one, for the bottom bar and the rail. */
export default function ViewTabs({ here, wordless, style, tabStyle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  return (
    <View role="tablist" aria-label={t('library.views')} style={style}>
      {views.map(({ name, icon }) => {
        const active = name === here;
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={t(`library.view.${name}`)}
            aria-selected={active}
            onPress={() => showView(name)}
            style={[styles.tab, tabStyle]}
          >
            <View style={[styles.pill, active && styles.activePill]}>
              <Icon name={icon} color={active ? 'onTonal' : 'muted'} />
            </View>
            {!wordless && (
              <Text
                variant="tiny"
                color={active ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={active && styles.activeLabel}
              >
                {t(`library.view.${name}`)}
              </Text>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    tab: {
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: 6,
      borderRadius: 16,
    },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 58,
      height: 32,
      overflow: 'hidden',
      borderRadius: radius.pill,
    },
    activePill: { backgroundColor: colors.tonal },
    activeLabel: { fontWeight: '600' },
  });
