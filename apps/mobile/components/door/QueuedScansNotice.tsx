import type { ReactNode } from 'react';
import { useAppStorage, useTranslation } from '../../hooks';
import { Notice } from '../ui';

/** Tells whoever signs out, or was signed out, that the phone holds scans to upload. */
export function QueuedScansNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useAppStorage().door.countQueuedScans();
  if (count === 0) return null;
  return (
    <Notice tone="accent" icon="tray-arrow-up" message={t('door.offline.retained', { count })} />
  );
}
