import { hasEventEnded, type VenueEvent } from '@cocuyo/core';

export function isEventEditable(event: VenueEvent): boolean {
  return event.status === 'scheduled' && !hasEventEnded(event, new Date());
}
