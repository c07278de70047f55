import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Group, ListRow } from '../ui';
import { LocationSheet } from './LocationSheet';
import { useLocation } from './useLocation';

/** Renders nothing once the guest is located. */
export function TurnOnLocationRow(): ReactNode {
  const { t } = useTranslation();
  const { coordinates } = useLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (coordinates) return null;

  return (
    <>
      <Group>
        <ListRow
          icon="near-me"
          color="accent"
          title={t('explore.location.turnOn')}
          subtitle={t('explore.location.turnOnHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Group>
      <LocationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
