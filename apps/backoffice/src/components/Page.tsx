import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** The label of a link to the list that contains this page. */
  parentLabel?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parentLabel, actions, children }: PageProps): ReactNode {
  useDocumentTitle(`${title} · Cocuyo`);

  return (
    <Stack gap="lg">
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 20rem" miw={0}>
          {parentLabel && (
            <Anchor component={Link} to=".." relative="path" size="sm" fw={500}>
              ‹ {parentLabel}
            </Anchor>
          )}
          <Title>{title}</Title>
          <Text component="div" c="dimmed" size="sm" mt={4} maw="42rem">
            {description}
          </Text>
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
