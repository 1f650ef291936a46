import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** Offscreen rows re-render on every data change, so the buffer is about one row. */
const DRAW_DISTANCE = 120;
/** FlashList's default of 2 costs a layout pass per pair of rows on mount. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
const SCROLL_ANCHORING = { disabled: true };

export type VirtualListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<VirtualListRef<Item>>;
}

export function VirtualList<Item>(props: Props<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
