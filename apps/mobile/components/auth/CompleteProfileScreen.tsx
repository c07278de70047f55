import type { IdType } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useAppDispatch, useCurrentUser, useTranslation } from '../../hooks';
import { useCompleteProfileMutation } from '../../store/accountApi';
import { startSession } from '../../store/sessionThunks';
import { ExitRows } from '../profile/ExitRows';
import { Form, FormScreen, Group, LargeTitleHeader, SubmitButton, Text } from '../ui';
import { NameField } from './accountFields';
import { ConsentField } from './ConsentField';
import { IdentityFields } from './IdentityFields';
import { createAccountRules } from './validation';

const EMPTY_VALUES = {
  name: '',
  phone: '',
  idType: 'CC' as IdType,
  idNumber: '',
  acceptedTerms: false,
};

/** Collects what Google and Apple do not provide. The rest of the app opens afterwards. */
export function CompleteProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [completeProfile] = useCompleteProfileMutation();
  const { name, phone, idNumber, acceptedTerms } = createAccountRules(t);
  if (!user) return null;

  async function handleSubmit(values: typeof EMPTY_VALUES): Promise<void> {
    const session = await completeProfile({ ...values, acceptedTerms: true }).unwrap();
    await dispatch(startSession(session));
  }

  return (
    <Form
      initialValues={{ ...EMPTY_VALUES, name: user.name }}
      validationSchema={object({ name, phone, idNumber, acceptedTerms })}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<LargeTitleHeader title={t('auth.complete.title')} />}
        footer={<SubmitButton label={t('common.continue')} />}
      >
        <Text color="secondaryText">{t('auth.complete.message', { email: user.email })}</Text>
        <Group>
          <NameField />
        </Group>
        <IdentityFields />
        <ConsentField />
        <ExitRows />
      </FormScreen>
    </Form>
  );
}
