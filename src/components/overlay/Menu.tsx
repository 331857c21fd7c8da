import { Fragment } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScaledSize,
} from 'react-native';
import {
  useOverlay,
  type Anchor,
  type MenuRequest,
} from '../../context/OverlayContext';
import { useStyles, type Look } from '../../theme/look';
import { useSize, useStretch } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import Icon from '../Icon';
import Row from '../Row';
import Sheet from '../Sheet';
import ShortcutHint, { useKeyNames } from '../ShortcutHint';
import { spoken } from '../../utils/spoken';
import Layer from './Layer';

interface Props extends MenuRequest {
  anchor?: Anchor;
  onClose: () => void;
}

/** Beside its control, on the side that has more room. */
function placeBy(anchor: Anchor, width: number, window: ScaledSize) {
  const below = window.height - anchor.y - anchor.height;
  const fitsRight = anchor.x + width + space.sm <= window.width;
  return {
    width,
    left: fitsRight ? anchor.x : anchor.x + anchor.width - width,
    maxHeight: Math.max(below, anchor.y) - space.md,
    ...(below >= anchor.y
      ? { top: anchor.y + anchor.height + space.xs }
      : { bottom: window.height - anchor.y + space.xs }),
  };
}

/** A popover on a wide screen, and a sheet on a phone. */
export default function Menu({ title, items, anchor, onClose }: Props) {
  const styles = useStyles(styleSheet);
  const size = useSize();
  const keyNames = useKeyNames();
  const window = useWindowDimensions();
  const width = 300 * useStretch();
  const { attempt } = useOverlay();

  const list = (
    <View role="menu" aria-label={title} style={styles.list}>
      {items.map((item, index) => (
        <Fragment key={index}>
          {item.divided && index > 0 && (
            <View role="separator" style={styles.line} />
          )}
          <Row
            role="menuitem"
            aria-label={spoken(
              item.label,
              item.detail,
              size !== 'phone' && keyNames(item.shortcut),
            )}
            aria-current={item.checked}
            accessibilityState={{ selected: item.checked }}
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            danger={item.danger}
            disabled={item.disabled}
            style={size === 'desktop' && styles.dense}
            trailing={
              item.checked ? (
                <Icon name="check" size={18} color="accent" />
              ) : (
                item.shortcut &&
                size !== 'phone' && <ShortcutHint shortcut={item.shortcut} />
              )
            }
            onPress={() => {
              onClose();
              attempt(item.run);
            }}
          />
        </Fragment>
      ))}
    </View>
  );

  if (size === 'phone' || !anchor) {
    return (
      <Sheet visible flush width={380} title={title} onClose={onClose}>
        {list}
      </Sheet>
    );
  }
  return (
    <Layer label={title} dim={false} onClose={onClose}>
      <ScrollView style={[styles.popover, placeBy(anchor, width, window)]}>
        {list}
      </ScrollView>
    </Layer>
  );
}

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    popover: {
      position: 'absolute',
      borderRadius: radius.card,
      backgroundColor: dark ? colors.raised : colors.card,
      boxShadow: `0 8px 32px ${colors.shadow}`,
    },
    list: { padding: 6 },
    dense: { minHeight: 40, paddingHorizontal: 12, gap: 12 },
    line: {
      height: 1,
      marginHorizontal: 12,
      marginVertical: 6,
      backgroundColor: colors.line,
    },
  });
