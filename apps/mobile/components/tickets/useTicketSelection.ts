import { useState } from 'react';
import type { CachedTicket } from '../../store/ticketsApi';
import type { TicketGroup } from './ticketGroups';

interface TicketSelection {
  tickets: CachedTicket[];
  selectedTicket: CachedTicket | undefined;
  selectTicket: (ticketId: string) => void;
}

/**
 * Tracks the selected ticket of a group. When that ticket is returned or given away, the selection
 * moves to another upcoming ticket of the same event, if there is one.
 */
export function useTicketSelection(
  initialTicketId: string,
  upcomingGroups: TicketGroup[] = [],
  pastGroups: TicketGroup[] = [],
): TicketSelection {
  const [selectedId, selectTicket] = useState(initialTicketId);
  const isSelected = ({ id }: CachedTicket): boolean => id === selectedId;
  const hasSelectedTicket = ({ tickets }: TicketGroup): boolean => tickets.some(isSelected);

  const [upcomingGroupId, setUpcomingGroupId] = useState<string>();
  const upcomingGroup =
    upcomingGroups.find(hasSelectedTicket) ??
    upcomingGroups.find(({ id }) => id === upcomingGroupId);
  if (upcomingGroup && upcomingGroup.id !== upcomingGroupId) setUpcomingGroupId(upcomingGroup.id);

  const group = upcomingGroup ?? pastGroups.find(hasSelectedTicket);
  return {
    tickets: group?.tickets ?? [],
    selectedTicket: group?.tickets.find(isSelected) ?? group?.primaryTicket,
    selectTicket,
  };
}
