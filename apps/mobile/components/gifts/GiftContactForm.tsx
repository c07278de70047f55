import { isOwnContact, parseContact } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { object, string } from 'yup';
import { useCurrentUser, useTranslation } from '../../hooks';
import { Column, Form, Group, SubmitButton, TextField } from '../ui';

interface GiftContactFormProps {
  initialText: string;
  onTextChange: (text: string) => void;
  /** Receives the canonical contact. */
  onSubmit: (contact: string) => void;
}

export function GiftContactForm({
  initialText,
  onTextChange,
  onSubmit,
}: GiftContactFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // A sheet is as tall as its content, so this padding lifts the form above the keyboard. The sheet
  // adds no offset of its own: it ignores the keyboard unless a `BottomSheetTextInput` has focus.
  const keyboardHeight = useKeyboardState((state) => state.height);

  const schema = object({
    contact: string()
      .transform((text: string) => parseContact(text) ?? '')
      .required(t('gifts.validation.contact'))
      .test(
        'otherPerson',
        t('gifts.validation.self'),
        (contact) => !user || !isOwnContact(user, contact),
      ),
  });

  return (
    <Form
      initialValues={{ contact: initialText }}
      validationSchema={schema}
      onSubmit={async (values) => onSubmit(schema.cast(values).contact)}
    >
      <Column gap="cardGap" style={{ paddingBottom: keyboardHeight }}>
        <Group>
          <TextField
            name="contact"
            label={t('gifts.contact')}
            icon="account-outline"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onChange={({ nativeEvent }) => onTextChange(nativeEvent.text)}
          />
        </Group>
        <SubmitButton label={t('common.continue')} />
      </Column>
    </Form>
  );
}
