import type { PropsWithChildren, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { Screen, type ScreenProps, useContentStyle } from './Screen';
import { type RefreshHandler, useScrollBehavior } from './useScrollBehavior';

type ScrollScreenProps = PropsWithChildren<ScreenProps & { onRefresh?: RefreshHandler }>;

export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const { scrollOffset, scrollProps } = useScrollBehavior(onRefresh);
  const contentStyle = useContentStyle(screenProps);
  return (
    <Screen {...screenProps} scrollOffset={scrollOffset}>
      <Animated.ScrollView {...scrollProps} contentContainerStyle={contentStyle}>
        {children}
      </Animated.ScrollView>
    </Screen>
  );
}
