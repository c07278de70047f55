import type { CreateTicketTypeRequest, VenueCategory } from '@cocuyo/core';
import { TICKET_TYPE_SETS } from './ticketTypes';

/** Day 0 is Sunday, and times are `HH:mm` in Bogotá. */
interface VenueKindSettings {
  category: VenueCategory;
  acceptsReservations: boolean;
  stampGoal: number;
  hours: { days: number[]; open: string; close: string };
  weeklyEvent: { days: number[]; startTime: string; durationHours: number; genre: string };
  ticketTypes: CreateTicketTypeRequest[];
}

export const VENUE_KINDS = {
  salsaClub: {
    category: 'club',
    acceptsReservations: true,
    stampGoal: 6,
    hours: { days: [0, 1, 2, 3, 4, 5, 6], open: '18:00', close: '03:00' },
    weeklyEvent: { days: [1, 3, 4, 5, 6], startTime: '21:00', durationHours: 6, genre: 'Salsa' },
    ticketTypes: TICKET_TYPE_SETS.salsa,
  },
  viejoteca: {
    category: 'club',
    acceptsReservations: true,
    stampGoal: 8,
    hours: { days: [0, 5, 6], open: '15:00', close: '00:00' },
    weeklyEvent: { days: [0, 6], startTime: '16:00', durationHours: 8, genre: 'Viejoteca' },
    ticketTypes: TICKET_TYPE_SETS.smallCover,
  },
  reggaetonClub: {
    category: 'club',
    acceptsReservations: true,
    stampGoal: 10,
    hours: { days: [3, 4, 5, 6], open: '21:00', close: '04:00' },
    weeklyEvent: { days: [4, 5, 6], startTime: '22:00', durationHours: 6, genre: 'Reguetón' },
    ticketTypes: TICKET_TYPE_SETS.reggaeton,
  },
  caribbeanClub: {
    category: 'club',
    acceptsReservations: false,
    stampGoal: 8,
    hours: { days: [4, 5, 6], open: '20:00', close: '03:00' },
    weeklyEvent: { days: [4, 5, 6], startTime: '21:00', durationHours: 6, genre: 'Champeta' },
    ticketTypes: TICKET_TYPE_SETS.smallCover,
  },
  technoClub: {
    category: 'club',
    acceptsReservations: false,
    stampGoal: 10,
    hours: { days: [4, 5, 6], open: '22:00', close: '05:00' },
    weeklyEvent: { days: [4, 5, 6], startTime: '23:00', durationHours: 6, genre: 'Techno' },
    ticketTypes: TICKET_TYPE_SETS.techno,
  },
  rooftop: {
    category: 'bar',
    acceptsReservations: true,
    stampGoal: 6,
    hours: { days: [0, 2, 3, 4, 5, 6], open: '16:00', close: '01:00' },
    weeklyEvent: { days: [0, 5], startTime: '17:00', durationHours: 8, genre: 'DJ set' },
    ticketTypes: TICKET_TYPE_SETS.rooftop,
  },
  cocktailBar: {
    category: 'bar',
    acceptsReservations: true,
    stampGoal: 5,
    hours: { days: [1, 2, 3, 4, 5, 6], open: '17:00', close: '01:00' },
    weeklyEvent: { days: [2, 3], startTime: '20:00', durationHours: 5, genre: 'Jazz' },
    ticketTypes: TICKET_TYPE_SETS.smallCover,
  },
  musicBar: {
    category: 'bar',
    acceptsReservations: true,
    stampGoal: 8,
    hours: { days: [2, 3, 4, 5, 6], open: '17:00', close: '02:00' },
    weeklyEvent: { days: [2, 5], startTime: '20:00', durationHours: 6, genre: 'Música en vivo' },
    ticketTypes: TICKET_TYPE_SETS.smallCover,
  },
  brewery: {
    category: 'bar',
    acceptsReservations: false,
    stampGoal: 10,
    hours: { days: [0, 1, 2, 3, 4, 5, 6], open: '12:00', close: '00:00' },
    weeklyEvent: { days: [3, 6], startTime: '19:00', durationHours: 5, genre: 'Rock' },
    ticketTypes: TICKET_TYPE_SETS.free,
  },
  restaurant: {
    category: 'restaurant',
    acceptsReservations: true,
    stampGoal: 6,
    hours: { days: [0, 2, 3, 4, 5, 6], open: '11:30', close: '22:30' },
    weeklyEvent: { days: [6], startTime: '19:30', durationHours: 3, genre: 'Gastronomía' },
    ticketTypes: TICKET_TYPE_SETS.dinner,
  },
} satisfies Record<string, VenueKindSettings>;

export type VenueKind = keyof typeof VENUE_KINDS;
