import { parseClaimCode } from '@cocuyo/core';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useAppDispatch } from '../../hooks';
import { giftLinkOpened } from '../../store/giftLinkSlice';
import { navigateBack } from '../ui';

/** Stores the code of a gift link and closes. It is unguarded, because the user may be signed out. */
export function GiftLinkRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const { claimCode } = useLocalSearchParams<{ claimCode: string }>();

  useFocusEffect(
    useCallback(() => {
      navigateBack();
      dispatch(giftLinkOpened(parseClaimCode(claimCode)));
    }, [claimCode, dispatch]),
  );
  return null;
}
