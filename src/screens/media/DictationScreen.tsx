import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { useAccess, useWhyOff } from './useAccess';
import { useDictationLanguage } from './useDictationLanguage';

export default function DictationScreen() {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const { attempt } = useOverlay();
  const { openSettings } = useAdapters().permissions;
  const language = useDictationLanguage();
  const access = useAccess('dictation');
  const whyOff = useWhyOff();
  return (
    <Screen title={t('media.dictation.title')}>
      {(access === 'denied' || access === 'unsupported') && (
        <Banner
          kind="warning"
          icon="mic-off"
          message={whyOff('dictation', access)}
        />
      )}
      <Section>
        <Row
          icon="mic"
          title={t('media.dictation.access')}
          trailing={t(`media.dictation.accessIs.${access}`)}
          onPress={openSettings && (() => attempt(openSettings))}
        />
        <Row
          icon="languages"
          title={t('media.dictation.language')}
          trailing={language.name}
          onPress={language.choose}
        />
        <SwitchRow
          icon="globe"
          title={t('media.dictation.mayLeave')}
          detail={t('media.dictation.mayLeaveDetail')}
          value={settings.dictationMayLeave}
          onChange={dictationMayLeave => change({ dictationMayLeave })}
        />
      </Section>
    </Screen>
  );
}
