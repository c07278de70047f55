import type { ManagedVenue } from '@cocuyo/core';
import { Badge, NavLink, Text } from '@mantine/core';
import {
  type Icon,
  IconArmchair,
  IconArrowLeft,
  IconBuildingBank,
  IconBuildingStore,
  IconChartBar,
  IconCoins,
  IconContract,
  IconCreditCardRefund,
  IconFileInvoice,
  IconHistory,
  IconKey,
  IconScale,
  IconTicket,
  IconUsers,
  IconUserSearch,
  IconWallet,
} from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { useApiQuery, useIsAdmin } from '../api/queries';
import type { navigation } from '../locales/en';
import { useTranslator } from '../locales/useTranslator';
import { useReservations } from '../pages/reservations/useReservations';

interface NavigationLinkProps {
  name: keyof typeof navigation;
  to: string;
  icon: Icon;
  badge?: ReactNode;
}

function NavigationLink({ name, to, icon: LinkIcon, badge }: NavigationLinkProps): ReactNode {
  const { t } = useTranslator();
  return (
    <NavLink
      component={RouterLink}
      to={to}
      variant="filled"
      label={t(`navigation.${name}`)}
      leftSection={<LinkIcon size={20} stroke={1.75} />}
      rightSection={badge}
    />
  );
}

function NavigationHeading({ text }: { text?: string }): ReactNode {
  return (
    <Text size="sm" fw={500} c="dimmed" px="sm" h={32} lh="32px" truncate>
      {text}
    </Text>
  );
}

function PendingReservationBadge({ venueId }: { venueId: string }): ReactNode {
  const { data = [], hasNextPage } = useReservations({ venueId, status: 'pending' });
  return (
    data.length > 0 && (
      <Badge
        variant="default"
        bg="var(--mantine-color-body)"
      >{`${data.length}${hasNextPage ? '+' : ''}`}</Badge>
    )
  );
}

export function VenueNavigation({ venueId }: { venueId: string }): ReactNode {
  const isAdmin = useIsAdmin();
  const venue = useApiQuery<ManagedVenue>(`/manage/venues/${venueId}`);
  const path = `/venues/${venueId}`;

  return (
    <>
      {isAdmin && <NavigationLink name="allVenues" to="/admin/venues" icon={IconArrowLeft} />}
      <NavigationHeading text={venue.data?.name} />
      <NavigationLink name="sales" to={`${path}/sales`} icon={IconChartBar} />
      <NavigationLink name="events" to={`${path}/events`} icon={IconTicket} />
      <NavigationLink
        name="reservations"
        to={`${path}/reservations`}
        icon={IconArmchair}
        badge={<PendingReservationBadge venueId={venueId} />}
      />
      <NavigationLink name="payments" to={`${path}/payments`} icon={IconWallet} />
      <NavigationLink name="invoices" to={`${path}/invoices`} icon={IconFileInvoice} />
      <NavigationLink name="claims" to={`${path}/claims`} icon={IconCoins} />
      <NavigationLink name="settlement" to={`${path}/settlement`} icon={IconBuildingBank} />
      <NavigationLink name="profile" to={`${path}/profile`} icon={IconBuildingStore} />
      <NavigationLink name="team" to={`${path}/team`} icon={IconUsers} />
      <NavigationLink name="apiKeys" to={`${path}/api-keys`} icon={IconKey} />
      <NavigationLink name="auditLog" to={`${path}/audit-log`} icon={IconHistory} />
      {isAdmin && <NavigationLink name="contract" to={`${path}/contract`} icon={IconContract} />}
    </>
  );
}

export function NetworkNavigation(): ReactNode {
  const { t } = useTranslator();

  return (
    <>
      <NavigationHeading text={t('navigation.network')} />
      <NavigationLink name="venues" to="/admin/venues" icon={IconBuildingStore} />
      <NavigationLink name="users" to="/admin/users" icon={IconUserSearch} />
      <NavigationLink name="liabilities" to="/admin/liabilities" icon={IconScale} />
      <NavigationLink name="refunds" to="/admin/refunds" icon={IconCreditCardRefund} />
      <NavigationLink name="unconfirmedClaims" to="/admin/claims" icon={IconCoins} />
      <NavigationLink name="auditLog" to="/admin/audit-log" icon={IconHistory} />
    </>
  );
}
