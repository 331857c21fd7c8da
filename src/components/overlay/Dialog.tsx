import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DialogRequest } from '../../context/OverlayContext';
import { explain } from '../../locales/explain';
import { space } from '../../theme/tokens';
import Button from '../Button';
import Field from '../Field';
import Text from '../Text';
import Layer from './Layer';
import Panel from './Panel';

/** A question with a few answers, or with one field. */
export default function Dialog({ request }: { request: DialogRequest }) {
  const { t } = useTranslation();
  const prompt = request.kind === 'prompt' ? request : null;
  const answers = request.kind === 'choice' ? request.answers : [];
  const [text, setText] = useState(prompt?.initial ?? '');
  const cancel = () => request.settle(null);
  const submit = useMutation({
    mutationFn: async () => {
      await prompt?.submit?.(text.trim());
      request.settle(text.trim());
    },
  });
  const ready = text.trim() !== '';

  return (
    <Layer label={request.title} onClose={cancel}>
      <Panel width={answers.length > 1 ? 500 : 420}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {request.title}
          </Text>
          {request.message ? (
            <Text color="muted">{request.message}</Text>
          ) : null}
          {prompt && (
            <Field
              autoFocus
              selectTextOnFocus
              label={prompt.label}
              value={text}
              maxLength={prompt.maxLength}
              error={submit.error && explain(submit.error)}
              onChangeText={setText}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() =>
                ready && !submit.isPending && submit.mutate()
              }
            />
          )}
          <View style={styles.answers}>
            <Button kind="text" label={t('common.cancel')} onPress={cancel} />
            {prompt && (
              <Button
                label={prompt.confirm}
                disabled={!ready}
                busy={submit.isPending}
                onPress={() => submit.mutate()}
              />
            )}
            {answers.map(({ label, value, danger }, index) => (
              <Button
                key={label}
                label={label}
                kind={
                  danger
                    ? 'danger'
                    : index === answers.length - 1
                      ? 'main'
                      : 'quiet'
                }
                onPress={() => request.settle(value)}
              />
            ))}
          </View>
        </ScrollView>
      </Panel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: space.lg },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
});
