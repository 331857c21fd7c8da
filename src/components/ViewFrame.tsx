import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MenuItem } from '../context/OverlayContext';
import { useBottomInset } from '../hooks/useBottomInset';
import type { ViewName } from '../navigation/routes';
import { useSize } from '../theme/size';
import ChipRow from './ChipRow';
import CommandButton from './CommandButton';
import FilterChips from './FilterChips';
import LibraryMenuButton from './LibraryMenuButton';
import ViewBar from './ViewBar';

interface Props {
  view: ViewName;
  /** The view's own, before those of the shared filter. */
  chips?: ReactNode;
  menu?: MenuItem[];
  children: ReactNode;
}

/** A view of the Library under its bar and the shared filter. */
export default function ViewFrame({ view, chips, menu, children }: Props) {
  const { t } = useTranslation();
  const phone = useSize() === 'phone';
  const inset = useBottomInset();
  // On a phone the tab bar makes that room.
  const paddingBottom = phone ? 0 : inset;
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <ViewBar title={t(`library.view.${view}`)}>
        <CommandButton id="search" />
        {!phone && <CommandButton id="palette" />}
        <LibraryMenuButton own={menu} />
      </ViewBar>
      <View style={styles.chips}>
        <ChipRow>
          {chips}
          <FilterChips />
        </ChipRow>
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { marginTop: -6, marginBottom: 6 },
});
