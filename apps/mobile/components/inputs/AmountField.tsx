import { formatInteger } from '@cocuyo/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { Chip, ChipRow } from '../buttons/Chip';
import { Panel } from '../cards/Panel';
import { Row } from '../layout/Flex';
import { Text, type TextProps } from '../typography/Text';
import { formatAmountEdit, useAmountCop } from './amountInput';
import { FieldError } from './FieldError';

const MAX_AMOUNT_LENGTH = 18;
const MAX_AMOUNT_FONT_SCALE = 1.2;

interface AmountFieldProps {
  label: string;
  /** The limits, shown before anything is submitted. */
  hint?: string;
  suggestedAmountsCop?: number[];
  autoFocus?: boolean;
}

function CurrencyLabel(props: TextProps): ReactNode {
  return (
    <Text
      aria-hidden
      color="secondaryText"
      maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
      {...props}
    />
  );
}

/** The large peso input for a form's `amount`. Place it directly in a screen's content. */
export function AmountField({
  label,
  hint,
  suggestedAmountsCop = [],
  autoFocus,
}: AmountFieldProps): ReactNode {
  const { language } = useTranslation();
  const { colors } = useTheme();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>('amount');
  const amountCop = useAmountCop();

  function selectAmount(selectedCop: number): void {
    Keyboard.dismiss();
    void setValue(formatInteger(selectedCop, language));
  }

  return (
    <>
      <Panel
        style={[styles.panel, touched && error !== undefined && { borderColor: colors.error }]}
      >
        <Text aria-hidden variant="label" color="secondaryText">
          {label}
        </Text>
        <Row gap="small">
          {language === 'es' && <CurrencyLabel variant="display">$</CurrencyLabel>}
          <TextInput
            aria-label={label}
            value={value}
            onChangeText={(text) => setValue(formatAmountEdit(value, text, language))}
            onBlur={() => value && setTouched(true, false)}
            autoFocus={autoFocus}
            inputMode="numeric"
            maxLength={MAX_AMOUNT_LENGTH}
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            placeholder="0"
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accentFill}
            style={[styles.input, { color: colors.text }]}
          />
          {language === 'en' && <CurrencyLabel variant="heading">COP</CurrencyLabel>}
        </Row>
        <FieldError name="amount" />
        {hint ? (
          <Text variant="secondary" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </Panel>
      {suggestedAmountsCop.length > 0 && (
        <ChipRow>
          {suggestedAmountsCop.map((suggestedCop) => (
            <Chip
              key={suggestedCop}
              label={formatInteger(suggestedCop, language)}
              isSelected={suggestedCop === amountCop}
              onPress={() => selectAmount(suggestedCop)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.tiny },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
  },
});
