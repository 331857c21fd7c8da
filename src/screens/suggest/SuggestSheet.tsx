import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AI_TEXT_LIMIT } from '../../../contract/ai';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Pending from '../../components/Pending';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { explain } from '../../locales/explain';
import { bodyOf } from '../../notes/parts';
import { changesNothing } from '../../suggest/choice';
import { useLook } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { space } from '../../theme/tokens';
import type { NoteSheetProps } from '../editor/useNoteSheet';
import ChangePreview from './ChangePreview';
import IndexProgress from './IndexProgress';
import Offers from './Offers';
import OnceButton from './OnceButton';
import { extentOf, useChoice } from './useChoice';
import { useSuggestions } from './useSuggestions';

export default function SuggestSheet({ note, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const cramped = useCramped();
  const online = useOnline();
  const { stage, suggestions, error, askAgain } = useSuggestions(note.id);
  const { offers, choice, choose, dismiss, accept } = useChoice(
    note,
    suggestions,
  );
  const isCut = useMemo(() => bodyOf(note).length > AI_TEXT_LIMIT, [note]);

  const failure = error !== undefined && (
    <Banner
      kind="error"
      message={explain(error)}
      action={
        online && !(cramped && suggestions)
          ? { label: t('common.retry'), onPress: askAgain }
          : undefined
      }
    />
  );
  const dismissAll = () => {
    if (offers.tags.length) void dismiss(offers.tags.map(({ tag }) => tag));
    onClose();
  };

  return (
    <Sheet
      visible
      icon={cramped ? undefined : 'sparkles'}
      title={t('suggest.title')}
      onClose={onClose}
      actions={
        suggestions && (
          <IconButton
            icon="refresh-cw"
            color="muted"
            label={t('suggest.again')}
            disabled={stage === 'asking' || !online}
            onPress={askAgain}
          />
        )
      }
      footer={
        suggestions && (
          <View style={styles.footer}>
            {failure}
            {!cramped && (
              <Text variant="caption" color="muted">
                {t('suggest.untouched')}
              </Text>
            )}
            <View style={styles.buttons}>
              <Button
                kind="quiet"
                label={t('common.dismiss')}
                onPress={dismissAll}
                style={cramped && styles.wide}
              />
              <OnceButton
                label={t(`suggest.accept.${extentOf(choice)}`, {
                  count: choice.tags.length,
                })}
                disabled={changesNothing(choice)}
                run={async () => (await accept()) && onClose()}
                style={styles.wide}
              />
            </View>
          </View>
        )
      }
    >
      {stage === 'reading' && (
        <IndexProgress>
          <Pending />
        </IndexProgress>
      )}
      {stage === 'empty' && (
        <EmptyState
          icon="pen-line"
          title={t('suggest.empty.title')}
          message={t('suggest.empty.message')}
        />
      )}
      {!suggestions && failure}
      {isCut && (
        <Banner
          icon="scissors"
          message={t('suggest.cut', { limit: AI_TEXT_LIMIT })}
        />
      )}
      {suggestions && stage !== 'reading' && stage !== 'empty' && (
        <>
          <View role="status" style={styles.status}>
            <Icon
              name={stage === 'blended' ? 'check' : 'hard-drive'}
              size={16}
              color="muted"
            />
            <Text variant="caption" color="muted" style={styles.fill}>
              {t(`suggest.status.${stage}`)}
            </Text>
            {stage === 'asking' && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
              />
            )}
          </View>
          <Offers
            noteTitle={note.title}
            offers={offers}
            choice={choice}
            onChoose={choose}
            onDismiss={tag => void dismiss([tag])}
          />
          {!changesNothing(choice) && (
            <ChangePreview note={note} choice={choice} />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20 },
  footer: { flex: 1, gap: space.sm, paddingTop: space.xs },
  wide: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
