import { type ReactNode, useEffect } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { EmptyState, PermissionPrimer, Sheet, type SheetProps } from '../ui';
import { useLocation } from './useLocation';

/** Asks for what is missing to locate the guest. It closes once they are located or they refuse. */
export function LocationSheet({ isOpen, onClose }: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { permission, coordinates, isLocating, refreshPosition } = useLocation();

  useEffect(() => {
    if (isOpen && coordinates) onClose();
  }, [isOpen, coordinates, onClose]);

  async function requestPermission(): Promise<void> {
    await permission.requestPermission();
    if ((await location.getPermission()) !== 'granted') onClose();
  }

  return (
    <Sheet
      isOpen={isOpen && !coordinates && !isLocating}
      onClose={onClose}
      title={t('explore.location.title')}
    >
      {permission.status === 'granted' ? (
        <EmptyState
          illustration="map"
          title={t('explore.location.unavailableTitle')}
          message={t('explore.location.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: refreshPosition }}
        />
      ) : (
        <PermissionPrimer
          permission={{ ...permission, requestPermission }}
          illustration="map"
          title={t('explore.location.primerTitle')}
          reason={t('explore.location.reason')}
        />
      )}
    </Sheet>
  );
}
