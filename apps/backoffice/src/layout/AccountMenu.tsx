import type { User } from '@cocuyo/core';
import { Avatar, NavLink, Popover, Stack } from '@mantine/core';
import { IconSelector } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';
import { LanguagePicker, ThemePicker } from './Preferences';
import { SignOutButton } from './SignOutButton';

export function AccountMenu({ user }: { user: User }): ReactNode {
  const { t } = useTranslator();

  return (
    <Popover position="top-start" radius="lg" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <NavLink
          component="button"
          noWrap
          label={user.name}
          description={t(`roles.${user.role}`)}
          leftSection={<Avatar name={user.name} color="neutral" size={36} />}
          rightSection={<IconSelector size={18} />}
        />
      </Popover.Target>
      <Popover.Dropdown bg="var(--mantine-color-body)" p="sm">
        <Stack gap="xs">
          <LanguagePicker />
          <ThemePicker />
          <SignOutButton />
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
