import { Group, Image, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../assets/logo.png';

export function Brand(): ReactNode {
  return (
    <Group gap="sm">
      <Image src={logoUrl} alt="" w={36} h={36} radius="md" />
      <Text fz={22} fw={700}>
        Cocuyo
      </Text>
    </Group>
  );
}
