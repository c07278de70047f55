import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface TitledCellProps {
  title: string;
  caption?: string | null;
  /** Makes the title a link to this path. */
  to?: string;
}

export function TitledCell({ title, caption, to }: TitledCellProps): ReactNode {
  return (
    <div>
      {to ? (
        <Anchor component={Link} to={to} size="sm" fw={500}>
          {title}
        </Anchor>
      ) : (
        <Text size="sm" fw={500}>
          {title}
        </Text>
      )}
      {caption && (
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      )}
    </div>
  );
}
