import {
  calculateDistanceMeters,
  type Coordinates,
  type EventPeriod,
  SAME_CITY_RADIUS_METERS,
  type VenueCategory,
} from '@cocuyo/core';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import type { VenueFilter } from '../../store/venuesApi';

interface ExploreSelection {
  openNow?: boolean;
  nearby?: boolean;
  tonight?: boolean;
  thisWeek?: boolean;
  category?: VenueCategory;
}

export interface ExploreFilters {
  selection: ExploreSelection;
  /** The query parameters for the selection, the selected area and the guest's position. */
  venueFilter: VenueFilter;
  isFiltered: boolean;
  changeSelection: (changes: ExploreSelection) => void;
  clearFilters: () => void;
}

export function isInSameCity(left: Coordinates, right: Coordinates): boolean {
  return calculateDistanceMeters(left, right) < SAME_CITY_RADIUS_METERS;
}

function getEventPeriod({ tonight, thisWeek }: ExploreSelection): EventPeriod | undefined {
  if (tonight) return 'tonight';
  return thisWeek ? 'this_week' : undefined;
}

/** Nearby and the selected area both say where to look, so choosing one replaces the other. */
export function useExploreFilters(coordinates: Coordinates | undefined): ExploreFilters {
  const dispatch = useAppDispatch();
  const area = useAppSelector((state) => state.preferences.area);
  const [storedSelection, setStoredSelection] = useState<ExploreSelection>({});
  if (area && storedSelection.nearby) setStoredSelection({ ...storedSelection, nearby: false });

  const selection = { ...storedSelection, nearby: storedSelection.nearby && Boolean(coordinates) };
  // Distance is no useful order for a city that the guest is not in.
  const origin =
    coordinates && (!area || isInSameCity(coordinates, area)) ? coordinates : undefined;

  return {
    selection,
    venueFilter: {
      ...origin,
      openNow: selection.openNow || undefined,
      nearby: selection.nearby || undefined,
      period: getEventPeriod(selection),
      category: selection.category,
      city: area?.city,
      neighborhood: area?.type === 'neighborhood' ? area.name : undefined,
    },
    isFiltered: area !== null || Object.values(selection).some(Boolean),
    changeSelection(changes) {
      if (changes.nearby) dispatch(preferencesChanged({ area: null }));
      setStoredSelection({ ...storedSelection, ...changes });
    },
    clearFilters() {
      dispatch(preferencesChanged({ area: null }));
      setStoredSelection({});
    },
  };
}
