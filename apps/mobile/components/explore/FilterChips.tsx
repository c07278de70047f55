import { VENUE_CATEGORIES } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks';
import { Chip, ChipRow, type IconName } from '../ui';
import { VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';
import { AreaChip } from './AreaChip';
import { LocationSheet } from './LocationSheet';
import type { ExploreFilters } from './useExploreFilters';
import { useLocation } from './useLocation';

type ToggleName = 'openNow' | 'nearby' | 'tonight' | 'thisWeek';

const TOGGLES: { name: ToggleName; icon: IconName }[] = [
  { name: 'openNow', icon: 'clock-outline' },
  { name: 'nearby', icon: 'near-me' },
  { name: 'tonight', icon: 'weather-night' },
  { name: 'thisWeek', icon: 'calendar-week' },
];

export function FilterChips({ filters }: { filters: ExploreFilters }): ReactNode {
  const { t } = useTranslation();
  const { permission, coordinates } = useLocation();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const { selection, venueFilter, changeSelection } = filters;
  const isLocationDenied = permission.status === 'denied' || permission.status === 'blocked';
  const toggles = TOGGLES.filter(({ name }) => name !== 'nearby' || !isLocationDenied);

  function toggleFilter(name: ToggleName): void {
    if (name === 'nearby' && !coordinates) setIsLocationSheetOpen(true);
    else changeSelection({ [name]: !selection[name] });
  }

  // Nearby replaces the selected area, so it is selected only once there is a position.
  function closeLocationSheet(): void {
    setIsLocationSheetOpen(false);
    if (coordinates) changeSelection({ nearby: true });
  }

  return (
    <View>
      <ChipRow>
        {toggles.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`explore.filters.${name}`)}
            isSelected={selection[name]}
            onPress={() => toggleFilter(name)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <AreaChip areaName={venueFilter.neighborhood ?? venueFilter.city} />
        {VENUE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={VENUE_CATEGORY_ICONS[category]}
            label={t(`explore.categories.${category}`)}
            isSelected={selection.category === category}
            onPress={() =>
              changeSelection({ category: selection.category === category ? undefined : category })
            }
          />
        ))}
      </ChipRow>
      <LocationSheet isOpen={isLocationSheetOpen} onClose={closeLocationSheet} />
    </View>
  );
}
