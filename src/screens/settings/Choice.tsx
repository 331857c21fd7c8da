import { StyleSheet, View } from 'react-native';
import Segmented from '../../components/Segmented';
import Text from '../../components/Text';
import {
  useSettings,
  type DeviceSettings,
} from '../../context/SettingsContext';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';

type Name = 'mode' | 'tone' | 'defaultFormat' | 'markdownView' | 'textSize';

interface Props<Setting extends Name> {
  setting: Setting;
  label: string;
  values: readonly DeviceSettings[Setting][];
  labelOf: (value: DeviceSettings[Setting]) => string;
}

/** A setting that has a few values. */
export default function Choice<Setting extends Name>({
  setting,
  label,
  values,
  labelOf,
}: Props<Setting>) {
  const { settings, change } = useSettings();
  const wide = useSize() !== 'phone';
  return (
    <View style={[styles.choice, wide && styles.wide]}>
      <Text aria-hidden>{label}</Text>
      <Segmented
        label={label}
        options={values.map(value => ({ value, label: labelOf(value) }))}
        value={settings[setting]}
        onChange={value => change({ [setting]: value })}
        style={wide && styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  control: { minWidth: 320 },
});
