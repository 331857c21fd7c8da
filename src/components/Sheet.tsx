import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useSize } from '../theme/size';
import { space, TOUCH } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import Layer from './overlay/Layer';
import Panel from './overlay/Panel';
import SlideUp from './overlay/SlideUp';
import Text from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  icon?: Glyph;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** A row of buttons that stays under the content. */
  footer?: ReactNode;
  /** Turn it off for content that brings its own list: the sheet then has a fixed, tall height. */
  scroll?: boolean;
  /** No padding around the content. */
  flush?: boolean;
  /** Its width as a dialog. */
  width?: number;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a dialog on a wider screen. */
export default function Sheet({
  visible,
  onClose,
  title,
  icon,
  actions,
  footer,
  scroll = true,
  flush,
  width = 520,
  children,
}: Props) {
  const { t } = useTranslation();
  const phone = useSize() === 'phone';
  if (!visible) return null;

  const padding = flush ? styles.flush : styles.padded;
  const content = (
    <>
      <View style={styles.head}>
        {icon && <Icon name={icon} color="accent" />}
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.35}
          style={[styles.title, icon && styles.afterIcon]}
        >
          {title}
        </Text>
        {actions}
        <IconButton
          icon="x"
          color="muted"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, padding]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );

  return (
    <Layer label={title} onClose={onClose}>
      {phone ? (
        <SlideUp tall={!scroll} onClose={onClose}>
          {content}
        </SlideUp>
      ) : (
        <Panel width={width} style={[styles.dialog, !scroll && styles.tall]}>
          {content}
        </Panel>
      )}
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { paddingTop: space.md, paddingBottom: space.xs, maxHeight: 820 },
  tall: { height: 680 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingStart: 22,
    paddingEnd: 12,
  },
  title: { flex: 1, minWidth: 0 },
  afterIcon: { marginStart: space.sm },
  flush: { paddingBottom: space.sm },
  padded: {
    gap: space.sm,
    paddingHorizontal: 20,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
