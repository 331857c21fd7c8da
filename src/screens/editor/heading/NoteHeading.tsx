import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Text from '../../../components/Text';
import {
  useOfferCommands,
  type Command,
} from '../../../context/CommandContext';
import {
  useEditorSession,
  usePageRequests,
} from '../../../context/OpenNoteContext';
import { folderOf } from '../../../notes/paths';
import type { Note } from '../../../store/types';
import { pause } from '../../../utils/pause';
import { parsedOf } from '../parsed';
import type { PaneLayout } from '../usePaneLayout';
import FileWarning from './FileWarning';
import TagLine from './TagLine';
import TitleField from './TitleField';
import { useHeadingFolded } from './useHeadingFolded';

interface Props {
  note: Note;
  readOnly: boolean;
  layout: PaneLayout;
}

export default function NoteHeading({ note, readOnly, layout }: Props) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const title = useRef<TextInput>(null);
  const [height, setHeight] = useState(0);
  const [focused, setFocused] = useState(false);
  const lift = useHeadingFolded(layout) && !focused ? -height : 0;
  const folding = useAnimatedStyle(
    () => ({ marginTop: withTiming(lift, { duration: 160 }) }),
    [lift],
  );
  const untitled = note.title.replace(/ \(\d+\)$/, '') === t('editor.untitled');

  // An empty note is ready for typing: at its title, unless it has one.
  const begin = useEffectEvent(() => {
    const { body, files } = parsedOf(note);
    if (readOnly || body.trim() || files.length) return;
    if (layout.mode === 'read') layout.setMode('write');
    if (untitled) title.current?.focus();
    else session.focus();
  });
  useEffect(() => begin(), []);

  usePageRequests({ leftTop: () => title.current?.focus() });
  useOfferCommands(
    useMemo(() => {
      const rename: Command = {
        id: 'note.rename',
        label: t('editor.rename.command'),
        icon: 'pencil',
        // The palette hands the focus back as it closes.
        run: () => pause().then(() => title.current?.focus()),
      };
      return readOnly ? [] : [rename];
    }, [t, readOnly]),
  );

  const folder = folderOf(note.path);
  const { width, side } = layout.column;
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.clip}
    >
      <Animated.View style={folding}>
        <View
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          style={[
            styles.column,
            !layout.compact && !layout.cramped && !folder && styles.airy,
            { maxWidth: width, paddingHorizontal: side },
          ]}
        >
          {!layout.compact && folder !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {folder.replaceAll('/', ' / ')}
            </Text>
          )}
          <TitleField
            ref={title}
            note={note}
            untitled={untitled}
            readOnly={readOnly}
            large={!layout.compact}
          />
          <TagLine note={note} readOnly={readOnly} />
          <FileWarning note={note} readOnly={readOnly} />
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // However long the title and large the text, some of the body shows.
  clip: { flexGrow: 0, maxHeight: '55%' },
  column: { width: '100%', alignSelf: 'center', gap: 8, paddingBottom: 10 },
  airy: { paddingTop: 26 },
});
