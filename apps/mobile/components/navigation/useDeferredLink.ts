import { PAYMENT_RETURN_URL } from '@cocuyo/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { useAppSelector } from '../../hooks';

const APP_LINK_PATTERN = /^cocuyo:\/+([^/].*)$/;

/**
 * The router drops a link to a guarded screen. This keeps the last link that arrives before the
 * user has signed in and completed the profile, and opens it afterwards.
 */
export function useDeferredLink(): void {
  const canOpenLinks = useAppSelector((state) => Boolean(state.session.user?.profileComplete));
  const deferredPath = useRef<string>(undefined);

  const handleLink = useEffectEvent((url: string | null) => {
    if (!url || canOpenLinks || url.startsWith(PAYMENT_RETURN_URL)) return;
    deferredPath.current = APP_LINK_PATTERN.exec(url)?.[1] ?? deferredPath.current;
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => handleLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canOpenLinks || !deferredPath.current) return;
    router.push(`/${deferredPath.current}`);
    deferredPath.current = undefined;
  }, [canOpenLinks]);
}
