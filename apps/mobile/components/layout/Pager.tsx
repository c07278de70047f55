import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';

interface PagerProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderPage: (item: Item, index: number) => ReactElement;
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
}

/** Full-width pages that swipe horizontally. Place it directly in a screen's content. */
export function Pager<Item>({
  items,
  getKey,
  renderPage,
  initialIndex,
  onIndexChange,
}: PagerProps<Item>): ReactNode {
  const { width } = useWindowDimensions();
  const [initialScrollIndex] = useState(initialIndex);
  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={items.length > 1}
      showsHorizontalScrollIndicator={false}
      style={styles.pager}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[styles.page, { width }]}>{renderPage(item, index)}</View>
      )}
      getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        onIndexChange?.(Math.round(nativeEvent.contentOffset.x / width))
      }
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  page: { paddingHorizontal: SPACING.gutter },
});
