import { Button } from '@mantine/core';
import { IconAlertTriangle, IconMapQuestion } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link, Navigate, Outlet, useOutletContext } from 'react-router';
import { useIsAdmin, useSessionUser } from '../api/queries';
import { EmptyPanel } from '../components/EmptyPanel';
import { useTranslator } from '../locales/useTranslator';

export function HomeRedirect(): ReactNode {
  const venueId = useSessionUser().data?.staffVenueId;
  return <Navigate replace to={venueId ? `/venues/${venueId}` : '/admin/venues'} />;
}

/** Sends a manager home from the admin's pages, whose requests the server would refuse. */
export function AdminGate(): ReactNode {
  const context = useOutletContext();
  return useIsAdmin() ? <Outlet context={context} /> : <HomeRedirect />;
}

export function NotFoundPage(): ReactNode {
  const { t } = useTranslator();
  return (
    <EmptyPanel
      icon={IconMapQuestion}
      title={t('common.notFoundTitle')}
      description={t('common.notFound')}
      action={
        <Button component={Link} to="/">
          {t('common.goHome')}
        </Button>
      }
    />
  );
}

/** Shown when rendering throws, or when a deployment has replaced a script that is not loaded yet. */
export function ErrorPage(): ReactNode {
  const { t } = useTranslator();
  return (
    <EmptyPanel
      icon={IconAlertTriangle}
      title={t('common.loadFailed')}
      description={t('common.reloadHint')}
      action={<Button onClick={() => location.reload()}>{t('common.retry')}</Button>}
    />
  );
}
