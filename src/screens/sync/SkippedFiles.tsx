import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOST_SKIPPED, type SkippedFile } from '../../../contract/workspaces';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

const AT_FIRST = 3;

export default function SkippedFiles({ files }: { files: SkippedFile[] }) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const [shown, setShown] = useState(AT_FIRST);
  const count = files.length;
  return (
    <View style={styles.box}>
      <Text variant="section" color="warning">
        {t(`sync.skipped.${count < MOST_SKIPPED ? 'title' : 'titleOfMany'}`, {
          count,
        })}
      </Text>
      {files.slice(0, shown).map(({ path, why }, n) => (
        <View key={n}>
          <Text variant="label" numberOfLines={2}>
            {path}
          </Text>
          <Text variant="caption" color="muted">
            {t(`sync.skipped.${why}`)}
          </Text>
        </View>
      ))}
      {count > shown && (
        <Button
          compact
          kind="text"
          label={t('sync.showMore')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    box: {
      gap: space.sm,
      padding: 14,
      borderRadius: radius.input,
      backgroundColor: colors.page,
    },
  });
