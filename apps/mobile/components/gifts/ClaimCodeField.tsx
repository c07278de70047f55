import { parseClaimCode } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { string, type StringSchema } from 'yup';
import type { Translator } from '../../locales';
import { TextField, type TextFieldProps } from '../ui';

/** Accepts a blank value. */
export function createClaimCodeRule(t: Translator['t']): StringSchema {
  return string()
    .trim()
    .test(
      'claimCode',
      t('gifts.validation.code'),
      (text) => !text || parseClaimCode(text) !== null,
    );
}

export function ClaimCodeField(props: Omit<TextFieldProps, 'icon'>): ReactNode {
  return (
    <TextField
      icon="gift-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
