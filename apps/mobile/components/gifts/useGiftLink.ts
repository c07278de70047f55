import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { giftLinkHandled } from '../../store/giftLinkSlice';

/** Continues an opened gift link once the signed-in screens are showing. */
export function useGiftLink(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const claimCode = useAppSelector((state) => state.giftLink.claimCode);

  useEffect(() => {
    if (!claimCode || !isFocused) return;
    dispatch(giftLinkHandled());
    router.navigate({ pathname: '/gifts/code', params: { claimCode } });
  }, [claimCode, isFocused, dispatch]);
}
