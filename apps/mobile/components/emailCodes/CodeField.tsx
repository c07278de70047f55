import { EMAIL_CODE_LENGTH } from '@cocuyo/core';
import { useField, useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { RADIUS } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { Column, FieldError, Row, Surface, Text } from '../ui';

const MAX_DIGIT_FONT_SCALE = 1.4;

interface CodeFieldProps {
  /** What typing the last digit does. */
  completionAction: 'submit' | 'focusNext';
}

/** The `code` field of a `Form`: one invisible input, so that paste and autofill work, over cells. */
export function CodeField({ completionAction }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { submitForm, isSubmitting } = useFormikContext();
  const [{ value: code }, , { setValue }] = useField<string>('code');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, EMAIL_CODE_LENGTH - 1) : undefined;

  async function handleChangeText(text: string): Promise<void> {
    // Typing or pasting after a complete code replaces it.
    const isReplacing = code.length === EMAIL_CODE_LENGTH && text.startsWith(code);
    const newText = isReplacing ? text.slice(code.length) : text;
    const digits = newText.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    await setValue(digits);
    if (digits.length < EMAIL_CODE_LENGTH || isSubmitting) return;
    if (completionAction === 'submit') await submitForm();
    else KeyboardController.setFocusTo('next');
  }

  return (
    <Column gap="small">
      <View>
        <Row aria-hidden gap="small">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_item, index) => (
            <Surface
              key={index}
              style={[styles.cell, index === activeIndex && { borderColor: colors.accent }]}
            >
              <Text variant="title" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
                {code[index]}
              </Text>
            </Surface>
          ))}
        </Row>
        <TextInput
          aria-label={t('emailCodes.code')}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError name="code" />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  // iOS gives no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
