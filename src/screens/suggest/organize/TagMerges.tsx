import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useOverlay } from '../../../context/OverlayContext';
import { useAction } from '../../../hooks/useAction';
import { useTags } from '../../../hooks/useLibrary';
import { usePreference } from '../../../hooks/usePreference';
import { renameTagEverywhere } from '../../../store/tags';
import { nearDuplicates } from '../../../suggest/tags/fold';
import { useCramped } from '../../../theme/size';
import OnceButton from '../OnceButton';

const AT_FIRST = 3;
const NONE: string[] = [];

const pairKey = (a: string, b: string) => [a, b].sort().join(' ');

/** Offers to merge tags that differ only in spelling. */
export default function TagMerges() {
  const { t } = useTranslation();
  const { menu, toast } = useOverlay();
  const cramped = useCramped();
  const act = useAction();
  const { data: tags } = useTags();
  const [apart, setApart] = usePreference('organize.keptApart', NONE);
  const [showAll, setShowAll] = useState(false);
  const merges = useMemo(
    () =>
      nearDuplicates(tags ?? []).filter(
        ({ from, into }) => !apart.includes(pairKey(from.name, into.name)),
      ),
    [apart, tags],
  );
  if (merges.length === 0) return null;

  const merge = (from: string, into: string) =>
    act(
      ws => renameTagEverywhere(ws, from, into),
      t('suggest.merge.merged', { from, into }),
    );
  const keepApart = (from: string, into: string) => {
    setApart([...apart, pairKey(from, into)]);
    toast(t('suggest.merge.keptApart', { from, into }), {
      label: t('common.undo'),
      run: () => setApart(apart),
    });
  };

  return (
    <Section title={t('suggest.merge.title', { count: merges.length })}>
      {merges.slice(0, showAll ? undefined : AT_FIRST).map(pair => {
        const [from, into] = [pair.from.name, pair.into.name];
        const title = t('suggest.merge.pair', { from, into });
        return (
          <View key={from} style={!cramped && styles.line}>
            <Row
              title={title}
              detail={t('suggest.merge.pair', {
                from: t('common.notes', { count: pair.from.noteCount }),
                into: t('common.notes', { count: pair.into.noteCount }),
              })}
              style={!cramped && styles.pair}
            />
            <View style={styles.buttons}>
              <OnceButton
                compact
                kind="tonal"
                label={t('suggest.merge.merge')}
                aria-label={t('suggest.merge.named', { from, into })}
                run={() => merge(from, into)}
              />
              <IconButton
                icon="ellipsis-vertical"
                color="muted"
                label={t('suggest.merge.options', { tag: from })}
                onPress={press =>
                  menu({
                    title,
                    from: press,
                    items: [
                      {
                        icon: 'arrow-left-right',
                        label: t('suggest.merge.named', {
                          from: into,
                          into: from,
                        }),
                        run: () => merge(into, from),
                      },
                      {
                        icon: 'tags',
                        label: t('suggest.merge.apart'),
                        run: () => keepApart(from, into),
                      },
                    ],
                  })
                }
              />
            </View>
          </View>
        );
      })}
      {!showAll && merges.length > AT_FIRST && (
        <Button
          compact
          kind="text"
          label={t('suggest.merge.more', { count: merges.length - AT_FIRST })}
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  pair: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
