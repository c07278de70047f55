import { MINUTE_MS, toEpochMs } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { SECOND_MS, useAppSelector, useIsOnline, useServerTime, useTranslation } from '../../hooks';
import { Icon, type IconName, Row, Text } from '../ui';

function StatusItem({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap="tiny" style={styles.item}>
      <Icon name={icon} size={16} color="onMedia" />
      <Text variant="label" color="onMedia" style={styles.item}>
        {label}
      </Text>
    </Row>
  );
}

/** The manifest's age and the number of queued scans, for a dark background. */
export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useServerTime(SECOND_MS);
  const { refreshedAt, queuedCount } = useAppSelector((state) => state.door);

  function formatManifestAge(): string {
    if (!refreshedAt) return t('door.offline.noManifest');
    const minutes = Math.floor((now.getTime() - toEpochMs(refreshedAt)) / MINUTE_MS);
    if (minutes < 1) return t('door.offline.manifestCurrent');
    if (minutes < 60) return t('door.offline.manifestMinutes', { minutes });
    const hours = Math.floor(minutes / 60);
    return t('door.offline.manifestHours', { hours, minutes: minutes % 60 });
  }

  return (
    <Row style={styles.row}>
      <StatusItem
        icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        label={formatManifestAge()}
      />
      {(queuedCount > 0 || !isOnline) && (
        <StatusItem icon="tray-arrow-up" label={t('door.offline.queued', { count: queuedCount })} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.tiny },
  item: { flexShrink: 1 },
});
