import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { AdminGate, ErrorPage, HomeRedirect, NotFoundPage } from './layout/fallbackPages';
import { SessionGate } from './layout/SessionGate';
import { VenueLayout } from './layout/VenueLayout';
import { ApiKeysPage } from './pages/apiKeys/ApiKeysPage';
import { AuditLogPage } from './pages/auditLog/AuditLogPage';
import { ClaimsPage, UnconfirmedClaimsPage } from './pages/claims/ClaimsPage';
import { EventPage } from './pages/events/EventPage';
import { EventsPage } from './pages/events/EventsPage';
import { InvoicesPage } from './pages/invoices/InvoicesPage';
import { LiabilitiesPage } from './pages/liabilities/LiabilitiesPage';
import { PaymentsPage } from './pages/payments/PaymentsPage';
import { FailedRefundsPage } from './pages/refunds/FailedRefundsPage';
import { ReservationsPage } from './pages/reservations/ReservationsPage';
import { SalesPage } from './pages/sales/SalesPage';
import { SettlementPage } from './pages/settlement/SettlementPage';
import { TeamPage } from './pages/team/TeamPage';
import { UserPage } from './pages/users/UserPage';
import { UsersPage } from './pages/users/UsersPage';
import { ContractPage } from './pages/venues/ContractPage';
import { VenueProfilePage } from './pages/venues/VenueProfilePage';
import { VenuesPage } from './pages/venues/VenuesPage';

const VENUE_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate replace to="sales" /> },
  { path: 'sales', Component: SalesPage },
  { path: 'events', Component: EventsPage },
  { path: 'events/:eventId', Component: EventPage },
  { path: 'reservations', Component: ReservationsPage },
  { path: 'payments', Component: PaymentsPage },
  { path: 'invoices', Component: InvoicesPage },
  { path: 'claims', Component: ClaimsPage },
  { path: 'settlement', Component: SettlementPage },
  { path: 'profile', Component: VenueProfilePage },
  { path: 'team', Component: TeamPage },
  { path: 'api-keys', Component: ApiKeysPage },
  { path: 'audit-log', Component: AuditLogPage },
  { Component: AdminGate, children: [{ path: 'contract', Component: ContractPage }] },
];

const ADMIN_ROUTES: RouteObject[] = [
  { index: true, Component: HomeRedirect },
  { path: 'venues', Component: VenuesPage },
  { path: 'users', Component: UsersPage },
  { path: 'users/:userId', Component: UserPage },
  { path: 'liabilities', Component: LiabilitiesPage },
  { path: 'refunds', Component: FailedRefundsPage },
  { path: 'claims', Component: UnconfirmedClaimsPage },
  { path: 'audit-log', Component: AuditLogPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: ErrorPage,
      children: [
        { index: true, Component: HomeRedirect },
        { path: 'venues/:venueId', Component: VenueLayout, children: VENUE_ROUTES },
        { path: 'admin', Component: AdminGate, children: ADMIN_ROUTES },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
