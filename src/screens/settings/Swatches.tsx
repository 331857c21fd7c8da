import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccentFill from '../../components/AccentFill';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useSettings } from '../../context/SettingsContext';
import { themeColors } from '../../theme/hues';
import { LookContext, lookOf, useLook } from '../../theme/look';
import { radius, space, TOUCH } from '../../theme/tokens';

/** The theme colours, each drawn as its main buttons would be. */
export default function Swatches() {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const { dark, tone } = useLook();
  const looks = useMemo(
    () => themeColors.map(color => lookOf(color, dark, tone)),
    [dark, tone],
  );
  return (
    <View style={styles.block}>
      <View aria-hidden style={styles.head}>
        <Text>{t('settings.color')}</Text>
        <Text color="muted">{t(`settings.colors.${settings.themeColor}`)}</Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('settings.color')}
        style={styles.grid}
      >
        {themeColors.map((themeColor, index) => {
          const chosen = themeColor === settings.themeColor;
          const name = t(`settings.colors.${themeColor}`);
          return (
            <LookContext key={themeColor} value={looks[index]}>
              <Tap
                role="radio"
                aria-label={name}
                aria-checked={chosen}
                tooltip={name}
                onPress={() => change({ themeColor })}
                style={styles.target}
              >
                <View style={[styles.swatch, chosen && styles.chosen]}>
                  <AccentFill />
                  {chosen && <Icon name="check" size={20} color="onAccent" />}
                </View>
              </Tap>
            </LookContext>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingVertical: 10 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: 620,
    paddingHorizontal: 12,
  },
  target: {
    width: TOUCH,
    height: TOUCH,
    padding: space.xs,
    borderRadius: 16,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  chosen: { borderRadius: radius.input },
});
