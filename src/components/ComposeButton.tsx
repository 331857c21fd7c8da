import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOverlay, type Anchor } from '../context/OverlayContext';
import { useShown } from '../context/ShownContext';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useNewNote, type NoteStart } from '../hooks/useNewNote';
import { useLook, useStyles, type Look } from '../theme/look';
import { useLow, useSize, useStretch, type Size } from '../theme/size';
import { radius, space } from '../theme/tokens';
import AccentFill from './AccentFill';
import { formatIcons, formatsOnOffer } from './formatIcons';
import Icon from './Icon';
import Layer from './overlay/Layer';
import Row from './Row';
import Tap from './Tap';
import Text from './Text';

const unmeasured = { x: 0, y: 0, width: 0, height: 0 };

interface Props {
  /** The layout that this one is for: it floats on a phone, and stands in the rail or the sidebar elsewhere. */
  on?: Size;
  start?: NoteStart;
}

/** "New note", with its three formats. */
export default function ComposeButton({ on = 'phone', start }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const window = useWindowDimensions();
  const stretch = useStretch();
  const tight = useLow() || stretch > 1.2;
  const wordless = on === 'tablet' || (on === 'phone' && tight);
  const width = Math.min(224 * stretch, window.width - 2 * space.md);
  const newNote = useNewNote();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const tonal = useLook().tone === 'chic' && on === 'phone';
  const covered = useKeyboardShown() && on === 'phone';
  const absent = useSize() !== on || covered;

  const { floating } = useOverlay().shown;
  const floats = useShown() && on === 'phone' && !absent;
  useEffect(() => {
    if (!floats) return;
    floating.set(button.current);
    return () => floating.set(null);
  }, [floating, floats]);

  if (absent) return null;

  const ink = tonal ? 'onTonal' : 'onAccent';
  const open = () => {
    setAnchor(unmeasured);
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ x, y, width, height }),
    );
  };

  return (
    <>
      <Tap
        ref={button}
        aria-label={t('library.newNote')}
        aria-expanded={anchor !== null}
        tooltip={wordless ? t('library.newNote') : undefined}
        onPress={open}
        style={[
          styles.button,
          on !== 'tablet' && styles[on],
          wordless && styles.wordless,
        ]}
      >
        {!tonal && <AccentFill />}
        <Icon name="plus" color={ink} />
        {!wordless && (
          <Text variant="button" color={ink}>
            {t('library.newNote')}
          </Text>
        )}
      </Tap>
      {anchor && (
        <Layer
          label={t('library.chooseFormat')}
          dim={on === 'phone'}
          onClose={() => setAnchor(null)}
        >
          <View
            style={[
              styles.choices,
              { width },
              anchor === unmeasured && styles.unplaced,
              on === 'phone'
                ? {
                    right: space.md,
                    bottom: window.height - anchor.y - anchor.height,
                  }
                : { left: anchor.x, top: anchor.y + anchor.height + 6 },
            ]}
          >
            {formatsOnOffer.map(format => (
              <Row
                key={format}
                strong
                title={t(`common.format.${format}`)}
                tooltip={t(`library.formatHint.${format}`)}
                style={styles.choice}
                leading={
                  <View style={styles.badge}>
                    <Icon
                      name={formatIcons[format]}
                      size={20}
                      color="onTonal"
                    />
                  </View>
                }
                onPress={() => {
                  setAnchor(null);
                  newNote({ ...start, format });
                }}
              />
            ))}
          </View>
        </Layer>
      )}
    </>
  );
}

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 56,
      borderRadius: 16,
      backgroundColor: colors.tonal,
    },
    phone: {
      position: 'absolute',
      right: space.md,
      bottom: space.md,
      paddingStart: space.md,
      paddingEnd: 20,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
    wordless: { width: 56, paddingStart: 17 },
    desktop: { minHeight: 52, paddingHorizontal: space.md },
    choices: {
      position: 'absolute',
      padding: 6,
      borderRadius: radius.card,
      backgroundColor: dark ? colors.raised : colors.card,
      boxShadow: `0 8px 32px ${colors.shadow}`,
    },
    unplaced: { opacity: 0 },
    choice: { paddingHorizontal: 10, paddingVertical: 10 },
    badge: {
      padding: 10,
      borderRadius: radius.input,
      backgroundColor: colors.tonal,
    },
  });
