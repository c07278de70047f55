import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Chip } from '../ui';

/** Opens the city selector. */
export function AreaChip({ areaName }: { areaName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      icon="map-marker-outline"
      label={areaName ?? t('explore.allCities')}
      isSelected={areaName !== undefined}
      onPress={() => router.navigate('/cities')}
    />
  );
}
