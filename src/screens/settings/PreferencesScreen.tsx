import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { formatsOnOffer } from '../../components/formatIcons';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useCommands, useRunCommand } from '../../context/CommandContext';
import { useSettings } from '../../context/SettingsContext';
import { goTo } from '../../navigation/go';
import { space } from '../../theme/tokens';
import AccountSettings from '../account/AccountSettings';
import Choice from './Choice';
import Swatches from './Swatches';

const NOTE_COMMANDS = ['workspaces', 'import', 'exportWorkspace'];

export default function PreferencesScreen() {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const commands = useCommands().filter(({ id }) => NOTE_COMMANDS.includes(id));
  const run = useRunCommand();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.appearance')}>
        <Swatches />
        <Choice
          setting="mode"
          label={t('settings.mode')}
          values={['light', 'dark', 'system']}
          labelOf={mode => t(`settings.modes.${mode}`)}
        />
        <Choice
          setting="tone"
          label={t('settings.tone')}
          values={['chic', 'vivid']}
          labelOf={tone => t(`settings.tones.${tone}`)}
        />
      </Section>
      <Section title={t('settings.editor')}>
        <Choice
          setting="defaultFormat"
          label={t('settings.defaultFormat')}
          values={formatsOnOffer}
          labelOf={format => t(`common.format.${format}`)}
        />
        <Choice
          setting="markdownView"
          label={t('settings.markdownView')}
          values={['write', 'split', 'read']}
          labelOf={view => t(`settings.markdownViews.${view}`)}
        />
        <Choice
          setting="textSize"
          label={t('settings.textSize')}
          values={[14, 16, 18, 21]}
          labelOf={size => t(`settings.textSizes.px${size}`)}
        />
        {(['spellCheck', 'wordWrap', 'focusMode'] as const).map(setting => (
          <SwitchRow
            key={setting}
            title={t(`settings.${setting}`)}
            detail={t(`settings.${setting}Detail`)}
            value={settings[setting]}
            onChange={value => change({ [setting]: value })}
          />
        ))}
        <Row
          title={t('media.dictation.title')}
          trailing={<Icon name="chevron-right" size={18} color="muted" />}
          onPress={() => goTo('Dictation')}
        />
      </Section>
      <Section title={t('settings.notes')}>
        {commands.map(({ id, icon, label }) => (
          <Row key={id} icon={icon} title={label} onPress={() => run(id)} />
        ))}
      </Section>
      <AccountSettings />
      <View style={styles.about}>
        <Mark size={32} />
        <Text variant="label">{t('settings.promise')}</Text>
        <Text variant="caption" color="muted">
          {t('settings.version', { version })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: space.xs, paddingTop: space.md },
});
