import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AccentFill from '../../components/AccentFill';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import Point from '../account/Point';
import Checkout from './Checkout';
import { termInWords } from './proWords';
import Subscribed from './Subscribed';

const benefits = [
  ['writing', 'wand-sparkles'],
  ['organize', 'tags'],
  ['chat', 'message-circle'],
  ['noAds', 'eye-off'],
  ['support', 'life-buoy'],
] as const;

/** Under this height, in lines of ordinary size, pinned buttons would leave no room for the benefits. */
const ROOM_TO_PIN = 600;

export default function PaywallScreen() {
  const { t } = useTranslation();
  const { pro } = useAccount();
  const { height, fontScale } = useWindowDimensions();
  const pinned = useSize() === 'phone' && height / fontScale >= ROOM_TO_PIN;
  const actions = pro.proActive ? <Subscribed /> : <Checkout />;
  return (
    <Screen title={t('pro.title')} footer={pinned && actions}>
      <View style={styles.hero}>
        <AccentFill />
        <View style={styles.cords}>
          <Mark size={190} color="onAccent" />
        </View>
        <Icon
          name={pro.proActive ? 'circle-check' : 'sparkles'}
          size={28}
          color="onAccent"
        />
        <View aria-live="polite" style={styles.words}>
          <Text role="heading" aria-level={2} variant="title" color="onAccent">
            {pro.proActive ? t('pro.active') : t('pro.pitch')}
          </Text>
          <Text color="onAccent">
            {pro.proActive ? termInWords(pro) : t('pro.pitchDetail')}
          </Text>
        </View>
      </View>
      <Section padded>
        {benefits.map(([benefit, icon]) => (
          <Point
            key={benefit}
            icon={icon}
            title={t(`pro.benefits.${benefit}.title`)}
            text={t(`pro.benefits.${benefit}.text`)}
          />
        ))}
      </Section>
      {!pinned && <View style={styles.actions}>{actions}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 12,
    padding: 20,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  words: { gap: space.xs },
  cords: { position: 'absolute', top: -24, end: -20, opacity: 0.1 },
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.sm },
});
