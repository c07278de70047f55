import {
  type GuestLookupRequest,
  MAX_LOOKUP_TEXT_LENGTH,
  MIN_LOOKUP_TEXT_LENGTH,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import { useIsOnline, useTranslation } from '../../hooks';
import { useLookUpGuestMutation } from '../../store/doorApi';
import {
  DetailHeader,
  EmptyState,
  Form,
  FormScreen,
  Group,
  Notice,
  SubmitButton,
  TextField,
} from '../ui';
import { GuestTicketPanel } from './GuestTicketPanel';

const INITIAL_VALUES: GuestLookupRequest = { idNumber: '' };
// Both keyboards show digits at once, and also have the letters of a passport number.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function GuestLookupScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [lookUpGuest, { data, isUninitialized, requestId }] = useLookUpGuestMutation();
  const idNumberRule = string()
    .trim()
    .required(t('door.lookup.invalidIdNumber'))
    .min(MIN_LOOKUP_TEXT_LENGTH, t('door.lookup.invalidIdNumber'));

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={object({ idNumber: idNumberRule })}
      onSubmit={(values) => lookUpGuest(values).unwrap()}
    >
      <FormScreen
        header={<DetailHeader title={t('door.lookup.title')} />}
        footer={
          <SubmitButton
            label={t('door.lookup.search')}
            icon="magnify"
            variant={data?.tickets.length ? 'secondary' : 'primary'}
          />
        }
      >
        <Group>
          <TextField
            name="idNumber"
            label={t('door.lookup.idNumber')}
            icon="card-account-details-outline"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            keyboardType={KEYBOARD_TYPE}
            maxLength={MAX_LOOKUP_TEXT_LENGTH}
            returnKeyType="search"
          />
        </Group>
        {!isOnline && (
          <Notice tone="accent" icon="cloud-off-outline" message={t('door.lookup.offline')} />
        )}
        {isUninitialized && (
          <EmptyState
            illustration="idCard"
            title={t('door.lookup.introTitle')}
            message={t('door.lookup.introMessage')}
          />
        )}
        {data?.tickets.length === 0 && (
          <EmptyState
            illustration="search"
            title={t('door.lookup.emptyTitle')}
            message={t('door.lookup.emptyMessage')}
          />
        )}
        {data?.tickets.map((ticket) => (
          <GuestTicketPanel key={`${requestId}.${ticket.id}`} initialTicket={ticket} />
        ))}
      </FormScreen>
    </Form>
  );
}
