import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import type { AuditList } from '../../store/audit';
import type { Glyph } from '../../theme/glyphs';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import FlawedNotes from './FlawedNotes';
import MissingNotes from './MissingNotes';
import { useAuditCounts } from './useAuditCounts';

const ICONS: Record<AuditList, Glyph> = {
  untagged: 'tag',
  unlinked: 'link-2-off',
  unfiled: 'folder-x',
  unresolved: 'circle-dashed',
};

/** The tabs stay in place, and must leave the list room. */
const capped = { maxFontSizeMultiplier: 1.4 };

export default function AuditScreen() {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const flexBasis = useSize() === 'phone' ? '40%' : '20%';
  const counts = useAuditCounts();
  const [shown, setShown] = useState<AuditList>('untagged');

  return (
    <Screen scroll={false} title={t('tools.audit.title')}>
      <View
        role="tablist"
        aria-label={t('tools.audit.lists')}
        style={styles.tabs}
      >
        {(Object.keys(ICONS) as AuditList[]).map(list => {
          const chosen = list === shown;
          const count = counts?.[list];
          const faint = chosen ? 'onTonal' : 'muted';
          return (
            <Tap
              key={list}
              role="tab"
              aria-selected={chosen}
              onPress={() => setShown(list)}
              style={[styles.tab, { flexBasis }, chosen && styles.chosen]}
            >
              <View style={styles.figure}>
                <Text
                  variant="title"
                  color={chosen ? 'onTonal' : 'text'}
                  {...capped}
                >
                  {count?.toLocaleString() ?? '–'}
                </Text>
                <Icon
                  name={count === 0 ? 'circle-check' : ICONS[list]}
                  size={20}
                  color={faint}
                />
              </View>
              <Text variant="label" color={faint} {...capped}>
                {t(`tools.audit.${list}.name`)}
              </Text>
            </Tap>
          );
        })}
      </View>
      {shown === 'unresolved' ? (
        <MissingNotes />
      ) : (
        <FlawedNotes key={shown} flaw={shown} />
      )}
    </Screen>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingBottom: space.xs,
    },
    tab: {
      flexGrow: 1,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    chosen: {
      backgroundColor: colors.tonal,
      boxShadow: `inset 0 0 0 2px ${colors.accent}`,
    },
    figure: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
