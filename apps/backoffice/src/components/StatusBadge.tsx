import { Badge, type BadgeProps } from '@mantine/core';
import type { ReactNode } from 'react';

const TONE_PROPS = {
  attention: { color: 'accent', variant: 'filled' },
  positive: { color: 'positive' },
  negative: { color: 'danger' },
  neutral: { color: 'neutral' },
} satisfies Record<string, BadgeProps>;

export type StatusTone = keyof typeof TONE_PROPS;

export function StatusBadge({ tone, label }: { tone: StatusTone; label: string }): ReactNode {
  return <Badge {...TONE_PROPS[tone]}>{label}</Badge>;
}
