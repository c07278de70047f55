import { formatPhone } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useCurrentUser, useTranslation } from '../../hooks';
import { useUpdateProfileMutation } from '../../store/accountApi';
import { NameField, PhoneField } from '../auth/accountFields';
import { createAccountRules } from '../auth/validation';
import {
  Column,
  DetailHeader,
  Footnote,
  Form,
  FormScreen,
  Group,
  ListRow,
  navigateBack,
  showToast,
  SubmitButton,
  UnsavedChangesGuard,
} from '../ui';

interface AccountValues {
  name: string;
  phone: string;
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const { name, phone } = createAccountRules(t);
  if (!user?.phone || !user.idType || !user.idNumber) return null;

  async function handleSubmit(values: AccountValues): Promise<void> {
    await updateProfile(values).unwrap();
    showToast('success', t('account.saved'));
    navigateBack();
  }

  return (
    <Form
      initialValues={{ name: user.name, phone: formatPhone(user.phone) }}
      validationSchema={object({ name, phone })}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={t('account.title')} />}
        footer={<SubmitButton label={t('account.save')} />}
      >
        <Group>
          <NameField />
          <PhoneField returnKeyType="done" />
        </Group>
        <Column gap="small">
          <Group>
            <ListRow
              icon="email-outline"
              title={t('auth.fields.email')}
              subtitle={user.email}
              onPress={() => router.navigate('/account/email')}
            />
            <ListRow
              icon="card-account-details-outline"
              title={t(`auth.idTypes.${user.idType}`)}
              subtitle={user.idNumber}
            />
          </Group>
          <Footnote>{t('account.idHint')}</Footnote>
        </Column>
      </FormScreen>
      <UnsavedChangesGuard />
    </Form>
  );
}
