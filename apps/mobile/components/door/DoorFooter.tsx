import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector, useTranslation } from '../../hooks';
import { Button, Fill, Row } from '../ui';

export function DoorFooter(): ReactNode {
  const { t } = useTranslation();
  const conflictCount = useAppSelector((state) => state.door.conflictCount);

  return (
    <Row gap="small">
      <Fill>
        <Button
          label={t('door.lookup.entry')}
          icon="account-search-outline"
          variant="onMedia"
          size="compact"
          onPress={() => router.navigate('/door-lookup')}
        />
      </Fill>
      {conflictCount > 0 && (
        <Button
          label={t('door.conflicts.entry', { count: conflictCount })}
          icon="alert-outline"
          size="compact"
          onPress={() => router.navigate('/door-conflicts')}
        />
      )}
    </Row>
  );
}
