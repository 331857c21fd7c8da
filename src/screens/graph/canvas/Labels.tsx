import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type Label, LABEL_PADDING } from '../../../graph/scene/labels';
import { type Look, useStyles } from '../../../theme/look';
import { fonts } from '../../../theme/tokens';

interface Props {
  labels: readonly Label[];
  /** Already scaled to the user's text size, since the boxes were measured with it. */
  fontSize: number;
  ground: string;
}

function Labels({ labels, fontSize, ground }: Props) {
  const styles = useStyles(styleSheet);
  const backgroundColor = `${ground}c8`;
  return labels.map(
    ({ node, title, left, top, right, bottom, align, strong }) => (
      <View
        key={node}
        style={[
          styles.box,
          { left, top, width: right - left, justifyContent: align },
        ]}
      >
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.words,
            strong && styles.strong,
            { fontSize, lineHeight: bottom - top, backgroundColor },
          ]}
        >
          {title}
        </Text>
      </View>
    ),
  );
}

export default memo(Labels);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    box: { position: 'absolute', flexDirection: 'row' },
    words: {
      flexShrink: 1,
      paddingHorizontal: LABEL_PADDING,
      borderRadius: 5,
      fontFamily: fonts.sans,
      fontWeight: '500',
      color: colors.muted,
    },
    strong: { fontWeight: '600', color: colors.text },
  });
