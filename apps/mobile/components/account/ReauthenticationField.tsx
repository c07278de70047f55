import type { Reauthentication, User } from '@cocuyo/core';
import type { ReactNode } from 'react';
import type { Schema } from 'yup';
import { useTranslation } from '../../hooks';
import type { Translator } from '../../locales';
import { useRequestReauthenticationCodeMutation } from '../../store/accountApi';
import { createAccountRules } from '../auth/validation';
import { SendCodeButton } from '../emailCodes/SendCodeButton';
import { Column, Group, PasswordField, Text, TextField } from '../ui';

export const PROOF_ERROR_FIELDS = { wrong_password: 'proof', invalid_email_code: 'proof' } as const;

export function createProofRule(user: User, t: Translator['t']): Schema {
  const { currentPassword, code } = createAccountRules(t);
  return user.hasPassword ? currentPassword : code;
}

export function toReauthentication(user: User, proof: string): Reauthentication {
  return user.hasPassword ? { currentPassword: proof } : { code: proof };
}

/** The `proof` field of a `Form`: the current password, or an emailed code if there is none. */
export function ReauthenticationField({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [requestCode] = useRequestReauthenticationCodeMutation();

  if (user.hasPassword) {
    return (
      <Group>
        <PasswordField
          name="proof"
          label={t('auth.fields.currentPassword')}
          autoComplete="current-password"
        />
      </Group>
    );
  }
  return (
    <Column>
      <Text color="secondaryText">{t('account.proofMessage', { email: user.email })}</Text>
      <SendCodeButton
        variant="secondary"
        label={t('emailCodes.send')}
        onSend={() => requestCode().unwrap()}
      />
      <Group>
        <TextField
          name="proof"
          label={t('emailCodes.code')}
          icon="numeric"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </Group>
    </Column>
  );
}
