import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps, type Ref } from 'react';
import { Animated, View, type ScrollViewProps } from 'react-native';

/**
 * A row can report its size after it has been recycled, to the handler that it had before. That one
 * holds the row's old index, and FlashList throws "not enough layouts" if the list is now shorter.
 */
function Cell({ onLayout, ...view }: ComponentProps<typeof View>) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={event => latest.current?.(event)} />;
}

// A covered list has no size, and reports a late scroll as the top, whose rows FlashList would draw.
const renderScroller = ({ onScroll, ...rest }: ScrollViewProps) => (
  <Animated.ScrollView
    {...rest}
    onScroll={event => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

// Otherwise the list would scroll after its top row when a filter moves that.
const STAY_PUT = { disabled: true };

/** The recycle pool of a searched list, since each keystroke draws the pooled rows anew too. */
export const SPARE_ROWS = 2;

/** A FlashList whose data may be filtered or reordered at any moment. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      renderScrollComponent={renderScroller}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
