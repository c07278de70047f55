import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** A text field, because a number input would read `85.500` as a decimal. */
export function AmountInput(props: TextInputProps): ReactNode {
  return <TextInput inputMode="numeric" autoComplete="off" leftSection="$" {...props} />;
}
