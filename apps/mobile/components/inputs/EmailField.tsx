import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: Omit<TextFieldProps, 'icon'>): ReactNode {
  return (
    <TextField
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
