import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks';

/** Pull to refresh shows its spinner until the returned promise settles. */
export type RefreshHandler = () => PromiseLike<unknown>;

interface ScrollBehavior {
  scrollOffset: SharedValue<number>;
  scrollProps: {
    onScroll: ScrollHandlerProcessed;
    scrollEventThrottle: number;
    keyboardDismissMode: 'on-drag';
    keyboardShouldPersistTaps: 'handled';
    refreshControl: ReactElement<RefreshControlProps> | undefined;
  };
}

export function useScrollBehavior(onRefresh: RefreshHandler | undefined): ScrollBehavior {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
  return {
    scrollOffset,
    scrollProps: {
      onScroll,
      refreshControl,
      scrollEventThrottle: 16,
      // The keyboard overlays an edge-to-edge window, and would hide the end of the content.
      keyboardDismissMode: 'on-drag',
      keyboardShouldPersistTaps: 'handled',
    },
  };
}
