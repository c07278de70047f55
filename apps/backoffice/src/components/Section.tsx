import { Box, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, actions, children }: SectionProps): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap="sm" mt="xs">
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 14rem">
          <Title order={2}>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm" maw="42rem">
              {description}
            </Text>
          )}
        </Box>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}
