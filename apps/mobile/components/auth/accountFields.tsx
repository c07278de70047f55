import { MIN_PASSWORD_LENGTH } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { PasswordField, TextField, type TextFieldProps } from '../ui';

type FieldProps = Pick<TextFieldProps, 'returnKeyType'>;

export function NameField(): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('auth.fields.name')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function PhoneField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('auth.fields.phone')}
      icon="cellphone"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function NewPasswordField(
  props: FieldProps & Pick<TextFieldProps, 'name' | 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      placeholder={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
