import type { RoutePlugin } from '../dependencies';
import { accountDeletionRoutes } from './accountDeletion/routes';
import { accountRoutes } from './accounts/routes';
import { adminRoutes } from './admin/routes';
import { auditLogRoutes } from './auditLog/routes';
import { billRoutes } from './bills/routes';
import { cardPaymentRoutes } from './cardPayments/routes';
import { credentialRoutes } from './credentials/routes';
import { offlineDoorRoutes } from './door/offlineRoutes';
import { doorRoutes } from './door/routes';
import { eventChangeRoutes } from './eventChanges/routes';
import { eventManagementRoutes } from './eventManagement/routes';
import { eventRoutes } from './events/routes';
import { geocodingRoutes } from './geocoding/routes';
import { giftRoutes } from './gifts/routes';
import { healthRoutes } from './health/routes';
import { identityRoutes } from './identities/routes';
import { invoiceRoutes } from './invoices/routes';
import { notificationRoutes } from './notifications/routes';
import { photoManagementRoutes } from './photos/managementRoutes';
import { photoRoutes } from './photos/routes';
import { purchaseRoutes } from './purchases/routes';
import { receiptRoutes } from './receipts/routes';
import { reservationRoutes } from './reservations/routes';
import { returnRoutes } from './returns/routes';
import { settlementRoutes } from './settlement/routes';
import { teamRoutes } from './team/routes';
import { searchRoutes } from './search/routes';
import { ticketRoutes } from './tickets/routes';
import { topUpRoutes } from './topUps/routes';
import { venueApiKeyRoutes } from './venueApiKeys/routes';
import { venueManagementRoutes } from './venueManagement/routes';
import { venuePaymentRoutes } from './venuePayments/routes';
import { venueRoutes } from './venues/routes';
import { voucherRoutes } from './vouchers/routes';
import { walletRoutes } from './wallets/routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  accountDeletionRoutes,
  accountRoutes,
  adminRoutes,
  auditLogRoutes,
  billRoutes,
  cardPaymentRoutes,
  credentialRoutes,
  doorRoutes,
  offlineDoorRoutes,
  eventChangeRoutes,
  eventManagementRoutes,
  eventRoutes,
  geocodingRoutes,
  giftRoutes,
  healthRoutes,
  identityRoutes,
  invoiceRoutes,
  notificationRoutes,
  photoManagementRoutes,
  photoRoutes,
  purchaseRoutes,
  receiptRoutes,
  reservationRoutes,
  returnRoutes,
  settlementRoutes,
  teamRoutes,
  searchRoutes,
  ticketRoutes,
  topUpRoutes,
  venueApiKeyRoutes,
  venueManagementRoutes,
  venuePaymentRoutes,
  venueRoutes,
  voucherRoutes,
  walletRoutes,
];
