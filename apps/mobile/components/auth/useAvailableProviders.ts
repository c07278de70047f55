import type { IdentityProviderName } from '@cocuyo/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks';
import { useGetAuthOptionsQuery } from '../../store/authApi';

const DISPLAY_ORDER: IdentityProviderName[] = ['apple', 'google'];

/** Returns the providers that both the server and this phone support. */
export function useAvailableProviders(): IdentityProviderName[] {
  const { identityProviders } = useServices();
  const { data: options } = useGetAuthOptionsQuery();
  const [deviceProviders, setDeviceProviders] = useState<IdentityProviderName[]>([]);

  useEffect(() => {
    const checks = DISPLAY_ORDER.map((provider) => identityProviders[provider].isAvailable());
    void Promise.all(checks).then((results) =>
      setDeviceProviders(DISPLAY_ORDER.filter((_provider, index) => results[index])),
    );
  }, [identityProviders]);

  // Until the server answers, the build's configuration stands, so that the form does not shift.
  return deviceProviders.filter((provider) => options?.providers.includes(provider) ?? true);
}
