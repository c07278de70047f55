import type { TeamMember } from '@cocuyo/core';
import { addTeamMemberRequestSchema } from '@cocuyo/core/schemas';
import { Avatar, Group, Text, TextInput } from '@mantine/core';
import { IconUserPlus, IconUsers, IconUserStar } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { useIsAdmin, usePagedQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DialogButton } from '../../components/DialogButton';
import { showSuccess } from '../../components/notifications';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { TitledCell } from '../../components/TitledCell';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

function AddMemberForm({ path, onClose }: { path: string; onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: { email: '' },
    schema: addTeamMemberRequestSchema,
    sendRequest: (request) => apiClient.post<TeamMember>(path, request),
    onSuccess({ name }) {
      showSuccess(t('team.added', { name }));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('team.add')}>
      <Text>{t('team.addHint')}</Text>
      <TextInput
        type="email"
        label={t('common.email')}
        autoComplete="off"
        data-autofocus
        {...form.fields.getInputProps('email')}
      />
    </Form>
  );
}

export function TeamPage(): ReactNode {
  const { t } = useTranslator();
  const venue = useVenue();
  const isAdmin = useIsAdmin();
  const members = usePagedQuery<TeamMember>(`/manage/venues/${venue.id}/team`);
  const staffPath = `/manage/venues/${venue.id}/staff`;
  const managersPath = `/admin/venues/${venue.id}/managers`;

  function renderRemoveButton({ id, name, role }: TeamMember): ReactNode {
    const path = role === 'staff' ? staffPath : managersPath;
    return (
      (role === 'staff' || isAdmin) && (
        <ConfirmButton
          label={t('common.remove')}
          title={t('team.removeTitle', { name })}
          message={t('team.removeMessage')}
          successMessage={t('team.removed', { name })}
          sendRequest={() => apiClient.delete(`${path}/${id}`)}
        />
      )
    );
  }

  return (
    <Page
      title={t('navigation.team')}
      description={t('team.description')}
      actions={
        <>
          {isAdmin && (
            <DialogButton label={t('team.appointManager')} icon={IconUserStar}>
              {(closeDialog) => <AddMemberForm path={managersPath} onClose={closeDialog} />}
            </DialogButton>
          )}
          <DialogButton label={t('team.addStaff')} icon={IconUserPlus} variant="primary">
            {(closeDialog) => <AddMemberForm path={staffPath} onClose={closeDialog} />}
          </DialogButton>
        </>
      }
    >
      <PagedTable
        query={members}
        empty={{ icon: IconUsers, title: t('team.emptyTitle'), description: t('team.addHint') }}
        columns={[
          {
            header: t('common.name'),
            renderCell: ({ name, email }) => (
              <Group gap="sm" wrap="nowrap">
                <Avatar name={name} color="neutral" />
                <TitledCell title={name} caption={email} />
              </Group>
            ),
          },
          { header: t('team.role'), renderCell: ({ role }) => t(`roles.${role}`) },
        ]}
        renderActions={renderRemoveButton}
      />
    </Page>
  );
}
