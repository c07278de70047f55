import { expect, it } from 'vitest';
import { getTimeStep } from '../common/rotatingCode';
import { findScanRejection, formatRejectionReason } from './admission';

function checkScan({
  time = '2027-01-08T23:00:00-05:00',
  status = 'active',
  eventStatus = 'scheduled',
  staffVenueId = 'venue-1',
  stepOffset = 0,
  isSignatureValid = true,
}) {
  const now = new Date(time);
  const event = {
    status: eventStatus,
    startsAt: '2027-01-08T22:00:00-05:00',
    endsAt: '2027-01-09T03:00:00-05:00',
  };
  return findScanRejection(
    { venueId: 'venue-1', status, event },
    { timeStep: getTimeStep(now) + stepOffset, isSignatureValid },
    { staffVenueId, now },
  );
}

it.each([
  ['the previous code', { stepOffset: -1 }],
  ['the next code', { stepOffset: 1 }],
  ['two hours before the start', { time: '2027-01-08T20:00:00-05:00' }],
  ['in the last second of the event', { time: '2027-01-09T02:59:59-05:00' }],
])('admits %s', (_description, scan) => {
  expect(checkScan(scan)).toBeNull();
});

it.each([
  ['invalid_signature', { isSignatureValid: false }],
  ['wrong_venue', { staffVenueId: 'venue-2' }],
  ['already_used', { status: 'used' }],
  ['already_used', { status: 'used', stepOffset: -100 }],
  ['event_cancelled', { eventStatus: 'cancelled' }],
  ['ticket_returned', { status: 'returned' }],
  ['gift_pending', { status: 'gifted_pending' }],
  ['door_not_open', { time: '2027-01-08T19:59:59-05:00' }],
  ['event_ended', { time: '2027-01-09T03:00:00-05:00' }],
  ['code_expired', { stepOffset: -2 }],
  ['code_expired', { stepOffset: 2 }],
])('rejects with %s for %j', (expectedCode, scan) => {
  expect(checkScan(scan)).toBe(expectedCode);
});

it('names the Bogotá time at which a ticket was used', () => {
  expect(formatRejectionReason('already_used', '2027-01-09T04:15:00Z')).toBe(
    'Already used at 23:15',
  );
});
