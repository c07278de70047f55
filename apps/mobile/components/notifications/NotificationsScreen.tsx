import { type ReactNode, useEffect, useState } from 'react';
import { useIsScreenVisible, usePermission, useServices, useTranslation } from '../../hooks';
import {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../store/notificationsApi';
import { flattenPages } from '../../store/pagination';
import { DetailHeader, EmptyState, ListScreen, RowSkeleton } from '../ui';
import { NotificationCard } from './NotificationCard';
import { NotificationPermissionRow } from './NotificationPermissionRow';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission(useServices().notifier);
  const isVisible = useIsScreenVisible();
  const query = useGetNotificationsInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const notifications = flattenPages(query.data);

  // A notification keeps its "New" label until the screen closes, although it is marked as read.
  const unreadIds =
    notifications?.filter(({ readAt }) => readAt === null).map(({ id }) => id) ?? [];
  const [newIds, setNewIds] = useState(new Set<string>());
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [newestId] = unreadIds;
  useEffect(() => {
    if (newestId && isVisible) void markNotificationsRead({ newestId });
  }, [newestId, isVisible, markNotificationsRead]);

  const needsPermission = permission.status !== undefined && permission.status !== 'granted';

  return (
    <ListScreen
      header={<DetailHeader title={t('notifications.title')} />}
      listHeader={
        needsPermission ? <NotificationPermissionRow permission={permission} /> : undefined
      }
      query={query}
      items={notifications}
      renderItem={(item) => <NotificationCard notification={item} isNew={newIds.has(item.id)} />}
      skeleton={<RowSkeleton />}
      emptyState={
        <EmptyState
          illustration="bell"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}
