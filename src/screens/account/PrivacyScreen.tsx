import { useTranslation } from 'react-i18next';
import { AI_TEXT_LIMIT } from '../../../contract/ai';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Intro from './Intro';
import Point from './Point';

const topics = [
  ['sync', 'refresh-cw'],
  ['ai', 'sparkles'],
  ['dictation', 'mic'],
  ['pictures', 'image'],
  ['account', 'circle-user'],
  ['purchases', 'crown'],
  ['support', 'life-buoy'],
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.privacy.title')}>
      <Intro
        icon="shield-check"
        heading={t('account.privacy.heading')}
        text={t('account.privacy.promise')}
      />
      <Section padded title={t('account.privacy.when')}>
        {topics.map(([topic, icon]) => (
          <Point
            key={topic}
            icon={icon}
            title={t(`account.privacy.${topic}.title`)}
            text={t(`account.privacy.${topic}.text`, { limit: AI_TEXT_LIMIT })}
          />
        ))}
      </Section>
    </Screen>
  );
}
