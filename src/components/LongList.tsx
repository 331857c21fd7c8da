import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row that moves to the top must be seen there, not scrolled out of sight. */
const notAnchored = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  dataSet?: object;
}

// By the `list` and `row` marks, web/keyboard finds a list and the order of its rows.
function Cell({ index, ...view }: ViewProps & { index: number }) {
  return <View {...view} {...{ dataSet: { row: index } }} />;
}

/** A list that draws only the rows in view. */
export default function LongList<Item>({ dataSet, ...props }: Props<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={notAnchored}
      CellRendererComponent={Cell}
      {...{ dataSet: { ...dataSet, list: '' } }}
      {...props}
    />
  );
}
