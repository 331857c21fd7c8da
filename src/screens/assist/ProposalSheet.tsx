import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span, View } from 'react-native';
import { AI_TEXT_LIMIT } from '../../../contract/ai';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import WordDiff from '../../components/WordDiff';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { explain } from '../../locales/explain';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { radius } from '../../theme/tokens';
import { toggled } from '../../utils/toggled';
import Prose from '../chat/Prose';
import { accept, outcomeOf, type Proposal } from './proposal';
import { useCopy } from './useCopy';

/** The words of a link, of bold text and of a heading. */
const MARKED =
  /\[\[(?:[^\]|\n]*\|)?([^\]\n]+)\]\]|\*\*(\S[^*\n]*)\*\*|^#{1,6} (.+)/m;

interface Props {
  title: string;
  proposal: Proposal;
  /** The sheet was put aside, and the proposal stands. */
  onClose: () => void;
  /** It was accepted or discarded. */
  onSettled: () => void;
}

export default function ProposalSheet({
  title,
  proposal,
  onClose,
  onSettled,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const ws = useWorkspace();
  const session = useEditorSession();
  const cramped = useCramped();
  const copy = useCopy();
  const [leftOut, setLeftOut] = useState<ReadonlySet<number>>(new Set());
  const { text, changes, addition, cut, withheld } = proposal;
  const chosen = {
    ...proposal,
    changes: changes.filter((_change, index) => !leftOut.has(index)),
  };
  const count = chosen.changes.length;
  const taking = useMutation({
    mutationFn: () => accept(ws, session, chosen),
    onSuccess: onSettled,
  });
  const idle = addition === null && changes.length === 0;

  const withoutMarks = (source: string) =>
    source.split(MARKED).map((words, index) => {
      const style = [null, styles.link, styles.bold, styles.bold][index % 4];
      return style && words ? (
        <Span key={index} style={style}>
          {words}
        </Span>
      ) : (
        words
      );
    });

  return (
    <Sheet
      visible
      icon="sparkles"
      title={title}
      width={680}
      onClose={idle ? onSettled : onClose}
      actions={
        changes.length > 0 &&
        !cramped && (
          <Text variant="caption" color="muted">
            {t('assist.changes', { count })}
          </Text>
        )
      }
      footer={
        idle ? (
          <Button label={t('common.done')} onPress={onSettled} />
        ) : (
          <>
            <Button
              kind="quiet"
              label={t('assist.discard')}
              onPress={onSettled}
            />
            <IconButton
              icon="copy"
              fill="raised"
              label={t('assist.copy')}
              onPress={() => copy(outcomeOf(chosen))}
            />
            <Button
              label={t('assist.accept')}
              disabled={addition === null && count === 0}
              busy={taking.isPending}
              onPress={() => taking.mutate()}
              style={styles.accept}
            />
          </>
        )
      }
    >
      {taking.error && <Banner kind="error" message={explain(taking.error)} />}
      {cut && <Banner message={t('assist.cut', { limit: AI_TEXT_LIMIT })} />}
      {withheld > 0 && (
        <Banner message={t('assist.withheld', { count: withheld })} />
      )}
      {idle && <Banner kind="success" message={t('assist.noChanges')} />}
      {addition !== null && (
        <View style={styles.addition}>
          <Prose markdown={addition} />
        </View>
      )}
      {changes.length > 0 && (
        <WordDiff
          before={text}
          changes={changes}
          leftOut={leftOut}
          drawUnchanged={withoutMarks}
          onToggle={index => setLeftOut(new Set(toggled([...leftOut], index)))}
        />
      )}
      {!idle && (
        <Text variant="caption" color="muted">
          {t(addition === null ? 'assist.diffHint' : 'assist.additionHint')}
        </Text>
      )}
    </Sheet>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    accept: { flexGrow: 1 },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    bold: { fontWeight: '700' },
    addition: {
      padding: 18,
      borderRadius: radius.card,
      backgroundColor: colors.page,
    },
  });
