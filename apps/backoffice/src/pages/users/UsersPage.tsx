import type { User } from '@cocuyo/core';
import { Button, Group, TextInput } from '@mantine/core';
import { IconSearch, IconUserSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Form, useSearchParams } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import { EmptyPanel } from '../../components/EmptyPanel';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

function SearchResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslator();
  const users = usePagedQuery<User>('/admin/users', { search });

  return (
    <PagedTable
      query={users}
      empty={{
        icon: IconUserSearch,
        title: t('users.noMatchTitle'),
        description: t('users.searchHint'),
      }}
      columns={[
        {
          header: t('common.name'),
          renderCell: ({ id, name, email }) => (
            <TitledCell to={id} title={name || email} caption={email} />
          ),
        },
        {
          header: t('users.id'),
          renderCell: ({ idType, idNumber }) => idNumber && `${idType} ${idNumber}`,
        },
        { header: t('users.phone'), renderCell: ({ phone }) => phone },
        { header: t('team.role'), renderCell: ({ role }) => t(`roles.${role}`) },
      ]}
    />
  );
}

export function UsersPage(): ReactNode {
  const { t } = useTranslator();
  const [searchParams] = useSearchParams();
  const search = searchParams.get('search')?.trim();

  return (
    <Page title={t('navigation.users')} description={t('users.description')}>
      <Form role="search">
        <Group gap="xs" wrap="nowrap" maw={520}>
          <TextInput
            key={search}
            type="search"
            name="search"
            flex={1}
            maxLength={320}
            defaultValue={search}
            aria-label={t('users.searchLabel')}
            placeholder={t('users.searchLabel')}
            leftSection={<IconSearch size={18} />}
          />
          <Button type="submit">{t('users.search')}</Button>
        </Group>
      </Form>
      {search ? (
        <SearchResults search={search} />
      ) : (
        <EmptyPanel
          icon={IconUserSearch}
          title={t('users.emptyTitle')}
          description={t('users.searchHint')}
        />
      )}
    </Page>
  );
}
