import type { RoutePlugin } from '../dependencies';
import { accountRoutes } from './accounts/routes';
import { cardPaymentRoutes } from './cardPayments/routes';
import { doorRoutes } from './door/routes';
import { eventRoutes } from './events/routes';
import { healthRoutes } from './health/routes';
import { photoRoutes } from './photos/routes';
import { purchaseRoutes } from './purchases/routes';
import { reservationRoutes } from './reservations/routes';
import { ticketRoutes } from './tickets/routes';
import { topUpRoutes } from './topUps/routes';
import { venueRoutes } from './venues/routes';
import { walletRoutes } from './wallets/routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  accountRoutes,
  cardPaymentRoutes,
  doorRoutes,
  eventRoutes,
  healthRoutes,
  photoRoutes,
  purchaseRoutes,
  reservationRoutes,
  ticketRoutes,
  topUpRoutes,
  venueRoutes,
  walletRoutes,
];
