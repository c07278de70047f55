import { type ReactNode, useState } from 'react';
import { type Permission, useTranslation } from '../../hooks';
import { Group, ListRow, PermissionPrimer, Sheet } from '../ui';

/** Opens the primer for the notification permission. Render it while that is not granted. */
export function NotificationPermissionRow({ permission }: { permission: Permission }): ReactNode {
  const { t } = useTranslation();
  const [isPrimerOpen, setIsPrimerOpen] = useState(false);

  return (
    <>
      <Group>
        <ListRow
          icon="bell-ring-outline"
          color="accent"
          title={t('notifications.enable')}
          subtitle={t('notifications.enableHint')}
          onPress={() => setIsPrimerOpen(true)}
        />
      </Group>
      <Sheet
        isOpen={isPrimerOpen}
        onClose={() => setIsPrimerOpen(false)}
        title={t('notifications.title')}
      >
        <PermissionPrimer
          permission={permission}
          illustration="bell"
          title={t('notifications.primerTitle')}
          reason={t('notifications.primerReason')}
        />
      </Sheet>
    </>
  );
}
