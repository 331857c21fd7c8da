import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDrawer } from '../context/DrawerContext';
import { useSize } from '../theme/size';
import IconButton from './IconButton';
import TopBar from './TopBar';

interface Props {
  title: string;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

/** The top bar of one of the Library's five views. */
export default function ViewBar({ title, children }: Props) {
  const { t } = useTranslation();
  const openDrawer = useOpenDrawer();
  const drawerButton = useSize() === 'phone' && (
    <IconButton icon="menu" label={t('library.drawer')} onPress={openDrawer} />
  );
  return (
    <TopBar title={title} leading={drawerButton}>
      {children}
    </TopBar>
  );
}
