import { useEffect } from 'react';
import { useIsScreenVisible, useServices } from '../../hooks';

export function useFullBrightness(): void {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? display.acquireFullBrightness() : undefined), [display, isVisible]);
}
