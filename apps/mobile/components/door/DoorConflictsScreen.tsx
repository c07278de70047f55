import { type DoorConflict, formatBogotaTime, RECENT_CONFLICT_HOURS } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useGetDoorConflictsInfiniteQuery } from '../../store/doorApi';
import { flattenPages } from '../../store/pagination';
import {
  Badge,
  CardSkeleton,
  Column,
  DetailHeader,
  EmptyState,
  ListScreen,
  Panel,
  Row,
  Text,
} from '../ui';

function ConflictPanel({ conflict }: { conflict: DoorConflict }): ReactNode {
  const { t } = useTranslation();
  const { reason, holderName, ticketTypeName, staffName, scannedAt, otherAdmissionAt } = conflict;
  return (
    <Panel accessible>
      <Row>
        <Badge tone="error" icon="alert-outline" label={t(`door.conflicts.reasons.${reason}`)} />
      </Row>
      <Column gap="tiny">
        <Text variant="heading">{`${holderName} · ${ticketTypeName}`}</Text>
        <Text variant="secondary" color="secondaryText">
          {t('door.conflicts.offlineAdmission', { time: formatBogotaTime(scannedAt), staffName })}
        </Text>
        {otherAdmissionAt !== null && (
          <Text variant="secondary" color="secondaryText">
            {t('door.conflicts.otherAdmission', { time: formatBogotaTime(otherAdmissionAt) })}
          </Text>
        )}
      </Column>
    </Panel>
  );
}

export function DoorConflictsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetDoorConflictsInfiniteQuery(undefined, ALWAYS_REFETCH);
  const conflicts = flattenPages(query.data);
  const explanation = <Text color="secondaryText">{t('door.conflicts.explanation')}</Text>;

  return (
    <ListScreen
      header={<DetailHeader title={t('door.conflicts.title')} />}
      query={query}
      items={conflicts}
      renderItem={(conflict) => <ConflictPanel conflict={conflict} />}
      listHeader={conflicts?.length ? explanation : undefined}
      skeleton={<CardSkeleton count={2} />}
      emptyState={
        <EmptyState
          illustration="success"
          title={t('door.conflicts.emptyTitle')}
          message={t('door.conflicts.emptyMessage', { hours: RECENT_CONFLICT_HOURS })}
        />
      }
    />
  );
}
