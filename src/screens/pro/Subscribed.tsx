import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import { useAccount } from '../../context/AccountContext';
import { useOverlay } from '../../context/OverlayContext';
import { goBack } from '../../navigation/go';
import { sellerOf } from './proWords';
import { shopLinks } from './shopLinks';

export default function Subscribed() {
  const { t } = useTranslation();
  const { attempt } = useOverlay();
  const seller = sellerOf(useAccount().pro);
  return (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      {seller && (
        <Button
          kind="text"
          icon="external-link"
          label={t('pro.manage')}
          onPress={() =>
            attempt(() => Linking.openURL(shopLinks[seller].manage))
          }
        />
      )}
    </>
  );
}
