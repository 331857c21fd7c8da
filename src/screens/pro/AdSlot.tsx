import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { space } from '../../theme/tokens';
import ProBanner from './ProBanner';

/** The one banner that free users see. It stands under the list, so no note moves as it comes or goes. */
export default function AdSlot({ inset }: { inset: number }) {
  const { AdSlot: Banner = ProBanner } = useAdapters();
  return useAccount().pro.proActive ? null : (
    <View style={{ marginHorizontal: inset, marginVertical: space.sm }}>
      <Banner />
    </View>
  );
}
