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

/** A column as high as the window, and the gap in it before the menu: on the side of its control that has more room. */
function placeBy(anchor: Anchor, width: number, window: ScaledSize) {
  const under = window.height - anchor.height >= 2 * anchor.y;
  const fitsRight = anchor.x + width + space.sm <= window.width;
  return {
    column: {
      width,
      left: fitsRight ? anchor.x : anchor.x + anchor.width - width,
      flexDirection: under ? 'column' : 'column-reverse',
    },
    gap: {
      height:
        (under ? anchor.y + anchor.height : window.height - anchor.y) -
        space.xs,
    },
  } as const;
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
  const { column, gap } = placeBy(anchor, width, window);
  return (
    <Layer label={title} dim={false} onClose={onClose}>
      <View style={[styles.column, column]}>
        <View style={[styles.gap, gap]} />
        <ScrollView style={styles.popover}>{list}</ScrollView>
      </View>
    </Layer>
  );
}

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    column: {
      position: 'absolute',
      top: space.sm,
      bottom: space.sm,
      pointerEvents: 'box-none',
    },
    // Gives way first, so that a long menu slides over its control before it scrolls.
    gap: { flexShrink: 1, pointerEvents: 'none' },
    popover: {
      flexGrow: 0,
      flexShrink: 0,
      maxHeight: '100%',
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
