import { Card, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface StatGridProps {
  stats: { label: string; value: string; caption?: string }[];
}

export function StatGrid({ stats }: StatGridProps): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: stats.length }}>
      {stats.map(({ label, value, caption }) => (
        <Card key={label} role="group" aria-label={label}>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text fz={26} fw={700}>
            {value}
          </Text>
          {caption && (
            <Text size="xs" c="dimmed">
              {caption}
            </Text>
          )}
        </Card>
      ))}
    </SimpleGrid>
  );
}
