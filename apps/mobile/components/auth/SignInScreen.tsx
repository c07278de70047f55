import type { LoginRequest } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { useSignInMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import {
  Button,
  Column,
  EmailField,
  Form,
  FormScreen,
  Group,
  Notice,
  PasswordField,
  SubmitButton,
  Text,
} from '../ui';
import { BrandMark } from './BrandMark';
import { createAccountRules } from './validation';

const INITIAL_VALUES: LoginRequest = { email: '', password: '' };

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector((state) => state.session.status === 'expired');
  const [signIn] = useSignInMutation();
  const rules = createAccountRules(t);

  async function handleSubmit(values: LoginRequest): Promise<void> {
    await dispatch(startSession(await signIn(values).unwrap()));
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={object({ email: rules.email, password: rules.currentPassword })}
      onSubmit={handleSubmit}
    >
      <FormScreen footer={<SubmitButton label={t('auth.signIn')} />}>
        <Column gap="large" style={styles.content}>
          <BrandMark />
          <Column gap="tiny">
            <Text variant="title" role="heading">
              {t('auth.signInTitle')}
            </Text>
            <Text color="secondaryText">{t('auth.signInSubtitle')}</Text>
          </Column>
          {hasSessionExpired && <Notice tone="accent" message={t('auth.sessionExpired')} />}
          <Column>
            <Group>
              <EmailField name="email" label={t('auth.fields.email')} />
              <PasswordField
                name="password"
                label={t('auth.fields.password')}
                autoComplete="current-password"
                returnKeyType="go"
              />
            </Group>
            <Button
              variant="text"
              label={t('auth.signUpTitle')}
              onPress={() => router.push('/sign-up')}
            />
          </Column>
        </Column>
      </FormScreen>
    </Form>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.large },
});
