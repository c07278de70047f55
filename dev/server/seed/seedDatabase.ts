import { ApiError } from '@cocuyo/core';
import type { Dependencies } from '@cocuyo/server/dependencies';
import type { FakeCardProcessor } from '../cardProcessor/FakeCardProcessor';
import { STAFF_VENUE_NAME } from './catalog';
import type { SeedContext } from './seedContext';
import { seedCurrentEvent, seedWeeklyEvents } from './seedEvents';
import { seedReceivedGift } from './seedGifts';
import { getVenueId } from './seedIds';
import {
  seedCurrentEventTickets,
  seedGroupTickets,
  seedGuestBalance,
  seedSoldOutEvent,
} from './seedOrders';
import { seedGuestVouchers, seedTonightsPayments } from './seedPayments';
import { seedReceipts } from './seedReceipts';
import { seedReservations } from './seedReservations';
import { seedSalesHistory } from './seedSalesHistory';
import { seedLogins, seedOtherGuests } from './seedUsers';
import { seedVenuePhotos } from './seedVenuePhotos';
import { seedVenues } from './seedVenues';

type SeedStep = (context: SeedContext) => Promise<void>;

/** The sample data of each feature. Steps run in order on every start, so each is idempotent. */
const SEED_STEPS: SeedStep[] = [
  seedVenuePhotos,
  seedSalesHistory,
  seedReservations,
  seedGuestVouchers,
  seedTonightsPayments,
  seedGuestBalance,
  seedCurrentEventTickets,
  seedGroupTickets,
  seedSoldOutEvent,
  seedReceivedGift,
  seedReceipts,
];

/** Adds whatever sample data is missing, and overwrites nothing that a developer has changed. */
export async function seedDatabase(
  dependencies: Dependencies,
  cardProcessor: FakeCardProcessor,
): Promise<void> {
  await seedVenues(dependencies);
  await seedWeeklyEvents(dependencies);

  const staffVenueId = getVenueId(STAFF_VENUE_NAME);
  const context: SeedContext = {
    dependencies,
    cardProcessor,
    staffVenueId,
    logins: await seedLogins(dependencies, staffVenueId),
    otherGuests: await seedOtherGuests(dependencies),
    currentEventId: await seedCurrentEvent(dependencies, staffVenueId),
  };

  for (const runStep of SEED_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      // An operation can refuse because of a developer's change, such as a cancelled event.
      if (!(error instanceof ApiError)) {
        throw error;
      }
      dependencies.logger.warn({ step: runStep.name, code: error.code }, 'Seed step skipped');
    }
  }
}
