import { Card, Center, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Brand } from './Brand';
import { LanguagePicker } from './Preferences';

const GLOW_BACKGROUND = `radial-gradient(
  60rem 34rem at 50% 0,
  color-mix(in srgb, var(--mantine-color-accent-filled) 22%, transparent),
  transparent
)`;

interface PublicLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function PublicLayout({ title, description, children }: PublicLayoutProps): ReactNode {
  useDocumentTitle(`${title} · Cocuyo`);

  return (
    <Center component="main" mih="100dvh" p={14} style={{ backgroundImage: GLOW_BACKGROUND }}>
      <Stack w="100%" maw={440} gap="lg">
        <Group justify="space-between">
          <Brand />
          <LanguagePicker />
        </Group>
        <Card padding="xl">
          <Title>{title}</Title>
          <Text c="dimmed" size="sm" mt={4} mb="lg">
            {description}
          </Text>
          <Stack gap="sm">{children}</Stack>
        </Card>
      </Stack>
    </Center>
  );
}
