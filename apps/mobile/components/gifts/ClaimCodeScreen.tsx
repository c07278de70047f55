import { formatClaimCode, formatContact, parseClaimCode } from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useCurrentUser, useIsOnline, useTranslation } from '../../hooks';
import { useRedeemClaimCodeMutation } from '../../store/giftsApi';
import { DetailHeader, Form, FormScreen, Group, Illustration, SubmitButton, Text } from '../ui';
import { ClaimCodeField, createClaimCodeRule } from './ClaimCodeField';

export function ClaimCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const phone = formatContact(useCurrentUser()?.phone ?? '');
  const { claimCode: linkCode } = useLocalSearchParams<{ claimCode?: string }>();
  const [redeemClaimCode] = useRedeemClaimCodeMutation();

  async function handleSubmit({ claimCode }: { claimCode: string }): Promise<void> {
    await redeemClaimCode({ claimCode: parseClaimCode(claimCode) ?? claimCode }).unwrap();
    router.dismissTo('/gifts');
  }

  return (
    <Form
      // Remounted when another link is opened.
      key={linkCode}
      initialValues={{ claimCode: linkCode ? formatClaimCode(linkCode) : '' }}
      validationSchema={object({
        claimCode: createClaimCodeRule(t).required(t('gifts.validation.code')),
      })}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={t('gifts.codeTitle')} />}
        footer={<SubmitButton label={t('gifts.openGift')} isDisabled={!isOnline} />}
      >
        <Illustration name="gift" />
        <Text color="secondaryText" align="center">
          {t('gifts.codeHint', { phone })}
        </Text>
        <Group>
          <ClaimCodeField name="claimCode" label={t('gifts.code')} returnKeyType="go" />
        </Group>
      </FormScreen>
    </Form>
  );
}
