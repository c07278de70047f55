import { TRANSLATORS } from '../locales';
import { planReminders } from './planReminders';

const NOON = new Date('2030-01-11T12:00:00-05:00');
const EVENT = {
  title: 'Viernes de salsa',
  status: 'scheduled',
  startsAt: '2030-01-11T22:00:00-05:00',
  endsAt: '2030-01-12T03:00:00-05:00',
};

function createTicket(overrides = {}) {
  return {
    id: 'ticket-1',
    eventId: 'event-1',
    status: 'active',
    creditRemainingCop: 0,
    event: EVENT,
    venue: { name: 'La Tumbadora' },
    ...overrides,
  };
}

it('plans one reminder at 19:00 for two tickets of an event at 22:00 in Bogotá', () => {
  const tickets = [createTicket(), createTicket({ id: 'ticket-2' })];

  expect(planReminders(tickets, NOON, TRANSLATORS.en)).toMatchObject([
    { timeMs: Date.parse('2030-01-11T19:00:00-05:00'), body: expect.stringContaining('22:00') },
  ]);
});

it('plans one reminder at 01:30 for 30,000 and 12,000 of credit that lapse at 03:00', () => {
  const tickets = [
    createTicket({ status: 'used', creditRemainingCop: 30_000 }),
    createTicket({ id: 'ticket-2', status: 'used', creditRemainingCop: 12_000 }),
  ];

  expect(planReminders(tickets, NOON, TRANSLATORS.es)).toMatchObject([
    { timeMs: Date.parse('2030-01-12T01:30:00-05:00'), title: 'Te quedan $42.000 de consumible' },
  ]);
});

it.each([
  ['a pending gift', { status: 'gifted_pending' }],
  ['a returned ticket', { status: 'returned' }],
  ['a used ticket without credit', { status: 'used' }],
  ['a cancelled event', { event: { ...EVENT, status: 'cancelled' } }],
])('plans no reminder for %s', (_description, overrides) => {
  expect(planReminders([createTicket(overrides)], NOON, TRANSLATORS.en)).toEqual([]);
});

it('plans no reminder whose time has passed', () => {
  const now = new Date('2030-01-11T19:00:00-05:00');

  expect(planReminders([createTicket()], now, TRANSLATORS.en)).toEqual([]);
});

it('plans 50 reminders for 70 events', () => {
  const tickets = Array.from({ length: 70 }, (_, index) =>
    createTicket({ eventId: `event-${index}` }),
  );

  expect(planReminders(tickets, NOON, TRANSLATORS.en)).toHaveLength(50);
});
