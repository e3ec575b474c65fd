import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useRef } from 'react';

const OVERSCAN_ITEM_COUNT = 6;

/**
 * Returns FlashList props that end the list just past its visible items while the screen is not
 * focused. FlashList measures the items of a hidden screen as zero high, and then mounts them all.
 */
export function useBoundedListData<Item>(
  items: Item[],
): Pick<FlashListProps<Item>, 'data' | 'onViewableItemsChanged'> {
  const isFocused = useIsFocused();
  const lastVisibleIndex = useRef(0);
  return {
    data: isFocused ? items : items.slice(0, lastVisibleIndex.current + OVERSCAN_ITEM_COUNT),
    onViewableItemsChanged({ viewableItems }) {
      if (isFocused) {
        lastVisibleIndex.current = viewableItems.at(-1)?.index ?? lastVisibleIndex.current;
      }
    },
  };
}
