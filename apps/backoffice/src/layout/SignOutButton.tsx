import { IconLogout } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../api/apiClient';
import { setSessionToken } from '../api/sessionToken';
import { RequestButton } from '../components/RequestButton';
import { useTranslator } from '../locales/useTranslator';

export function SignOutButton(): ReactNode {
  const { t } = useTranslator();

  return (
    <RequestButton
      variant="default"
      leftSection={<IconLogout size={18} />}
      // The token leaves this browser even if the server cannot be reached.
      sendRequest={() => apiClient.post('/auth/logout').finally(() => setSessionToken(null))}
    >
      {t('account.signOut')}
    </RequestButton>
  );
}
