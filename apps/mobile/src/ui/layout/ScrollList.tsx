import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Column } from './Box';
import { useScrollEdge } from './use-scroll-edge';

/** A `FlashList` for use under a fixed header that has no line of its own. */
export function ScrollList<Item>(props: Omit<FlashListProps<Item>, 'onScroll'>): ReactElement {
  const { edgeLine, handleScroll } = useScrollEdge();

  return (
    <Column isFlexible>
      {edgeLine}
      <FlashList {...props} onScroll={handleScroll} />
    </Column>
  );
}
