import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useOverlay } from '../../context/OverlayContext';
import { useOnline } from '../../hooks/useOnline';
import { explain } from '../../locales/explain';
import { goTo } from '../../navigation/go';
import { space } from '../../theme/tokens';
import OfflineNotice from '../account/OfflineNotice';
import { offerInWords } from './proWords';
import { shopLinks } from './shopLinks';
import { useCheckout } from './useCheckout';

/** The price, the terms, Purchase and Restore. Where there is no store, it says where to buy. */
export default function Checkout() {
  const { t } = useTranslation();
  const { account, billing } = useAccount();
  const { shop } = billing;
  const { attempt } = useOverlay();
  const online = useOnline();
  const { start, busyWith, outcome, error } = useCheckout();
  const offer = useQuery({
    queryKey: ['offer'],
    queryFn: () => billing.getOffer(),
    retry: false,
  });

  return (
    <View style={styles.checkout}>
      <OfflineNotice />
      {error && <Banner kind="error" message={explain(error)} />}
      {outcome && (
        <Banner
          icon={outcome === 'pending' ? 'clock' : 'info'}
          message={t(`pro.outcome.${outcome}`, { email: account?.email })}
        />
      )}
      {offer.error && (
        <Banner
          kind="error"
          message={explain(offer.error)}
          action={{
            label: t('common.retry'),
            onPress: () => void offer.refetch(),
          }}
        />
      )}
      {shop && (offer.data || offer.isLoading) && (
        <View style={styles.words}>
          <Text variant="subheading" style={styles.centred}>
            {offer.data ? offerInWords(offer.data) : t('pro.loadingPrice')}
          </Text>
          <Text variant="caption" color="muted" style={styles.centred}>
            {t('pro.renewal', { shop: t(`pro.shop.${shop}`) })}
          </Text>
        </View>
      )}
      {shop ? (
        <Button
          label={t('pro.purchase')}
          disabled={!offer.data || !online}
          busy={busyWith === 'purchase'}
          onPress={() => start('purchase')}
        />
      ) : (
        <>
          <Text style={[styles.words, styles.centred]}>
            {t('pro.whereToBuy')}
          </Text>
          <Button
            label={account ? t('pro.restore') : t('account.signIn.title')}
            disabled={!online}
            busy={busyWith === 'restore'}
            onPress={() => start('restore')}
          />
        </>
      )}
      <View style={styles.links}>
        {shop && (
          <>
            <Button
              kind="text"
              label={t('pro.restore')}
              disabled={!online}
              busy={busyWith === 'restore'}
              onPress={() => start('restore')}
            />
            <Button
              kind="text"
              label={t('pro.terms')}
              onPress={() =>
                attempt(() => Linking.openURL(shopLinks[shop].terms))
              }
            />
          </>
        )}
        <Button
          kind="text"
          label={t('account.privacy.title')}
          onPress={() => goTo('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.sm, marginBottom: -space.sm },
  words: { paddingVertical: space.xs },
  centred: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
