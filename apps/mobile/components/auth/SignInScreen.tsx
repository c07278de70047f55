import type { LoginRequest } from '@cocuyo/core';
import { router } from 'expo-router';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { useSignInMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import { GiftLinkNotice } from '../gifts/GiftLinkNotice';
import { QueuedScansNotice } from '../door/QueuedScansNotice';
import {
  Button,
  Column,
  EmailField,
  Form,
  FormScreen,
  Group,
  Notice,
  PasswordField,
  Row,
  SubmitButton,
  Text,
} from '../ui';
import { ProviderButtons } from './ProviderButtons';
import { PublicHeader } from './PublicHeader';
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
      <FormScreen header={<PublicHeader />} footer={<SubmitButton label={t('auth.signIn')} />}>
        <Column gap="cardGap" style={styles.content}>
          <Column gap="tiny">
            <Text variant="title" role="heading">
              {t('auth.signInTitle')}
            </Text>
            <Text color="secondaryText">{t('auth.signInSubtitle')}</Text>
          </Column>
          <GiftLinkNotice />
          {hasSessionExpired && <Notice tone="accent" message={t('auth.sessionExpired')} />}
          <QueuedScansNotice />
          <Column gap="small">
            <ProviderButtons />
            <Group>
              <EmailField name="email" label={t('auth.fields.email')} textContentType="username" />
              <PasswordField
                name="password"
                label={t('auth.fields.password')}
                autoComplete="current-password"
                returnKeyType="go"
              />
            </Group>
            <AccountLinks />
          </Column>
        </Column>
      </FormScreen>
    </Form>
  );
}

function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const [{ value: email }] = useField<string>('email');
  return (
    <Row style={styles.links}>
      <Button
        variant="text"
        size="compact"
        label={t('auth.forgotPassword')}
        onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
      />
      <Button
        variant="text"
        size="compact"
        label={t('auth.signUpTitle')}
        onPress={() => router.navigate('/sign-up')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: 0,
    marginHorizontal: -SPACING.gutter,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
});
