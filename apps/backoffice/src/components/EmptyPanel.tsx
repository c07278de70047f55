import { Card, EmptyState } from '@mantine/core';
import type { Icon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export interface EmptyPanelProps {
  icon: Icon;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyPanel({ icon: PanelIcon, action, ...text }: EmptyPanelProps): ReactNode {
  return (
    <Card py={48}>
      <EmptyState {...text} icon={<PanelIcon stroke={1.5} />} variant="light">
        {action && <EmptyState.Actions>{action}</EmptyState.Actions>}
      </EmptyState>
    </Card>
  );
}
