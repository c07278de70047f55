import type { User } from '@cocuyo/core';
import { AppShell, Burger, Group, ScrollArea, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration, useParams } from 'react-router';
import { useTranslator } from '../locales/useTranslator';
import { AccountMenu } from './AccountMenu';
import { Brand } from './Brand';
import { NetworkNavigation, VenueNavigation } from './Navigation';

export function Shell({ user }: { user: User }): ReactNode {
  const { t } = useTranslator();
  const [isMenuOpen, menu] = useDisclosure();
  const params = useParams();
  const venueId = user.staffVenueId ?? params.venueId;

  return (
    <AppShell
      header={{ height: { base: 60, sm: 0 } }}
      navbar={{ width: 264, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 14, sm: 'xl' }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px={14} justify="space-between">
          <Brand />
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('navigation.menu')}
            w={44}
            h={44}
            p={10}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm">
        <AppShell.Section visibleFrom="sm" p="sm">
          <Brand />
        </AppShell.Section>
        <AppShell.Section grow component={ScrollArea} type="auto" onClick={menu.close}>
          {venueId ? <VenueNavigation venueId={venueId} /> : <NetworkNavigation />}
        </AppShell.Section>
        <AppShell.Section>
          <AccountMenu user={user} />
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main>
        <Stack maw={1160} mx="auto" gap="lg">
          <Outlet />
        </Stack>
      </AppShell.Main>
      {/* Every page that is loaded by its address has the same `key`. */}
      <ScrollRestoration getKey={({ key, pathname }) => key + pathname} />
    </AppShell>
  );
}
