import { useField, useFormikContext } from 'formik';
import { type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Fill } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, Text } from '../typography/Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'style' | 'onFocus' | 'onBlur'
> {
  /** The name of the Formik field. */
  name: string;
  label: string;
  icon: IconName;
  trailing?: ReactNode;
}

/** A Formik text input for a `Group`. Return focuses the next field, or submits if it is not `next`. */
export function TextField({
  name,
  label,
  icon,
  trailing,
  returnKeyType = 'next',
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const { submitForm, isSubmitting } = useFormikContext();
  const [{ value }, , { setValue, setTouched }] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isLabelRaised = isFocused || Boolean(value) || Boolean(inputProps.placeholder);

  function handleBlur(): void {
    setIsFocused(false);
    void setTouched(true);
  }

  function handleReturnKey(): void {
    if (returnKeyType === 'next') KeyboardController.setFocusTo('next');
    else if (!isSubmitting) void submitForm();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={fieldStyles.field}
    >
      <Icon name={icon} color={isFocused ? 'accent' : 'icon'} />
      <Fill>
        <View style={fieldStyles.inputArea}>
          <View
            aria-hidden
            style={!isLabelRaised && [StyleSheet.absoluteFill, fieldStyles.restingLabel]}
          >
            <Text
              variant={isLabelRaised ? 'caption' : 'body'}
              color={isFocused ? 'accent' : 'secondaryText'}
              numberOfLines={isLabelRaised ? 2 : 1}
              maxFontSizeMultiplier={isLabelRaised ? MAX_FONT_SCALE : MAX_TITLE_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            value={value}
            onChangeText={(text) => setValue(text)}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            onSubmitEditing={handleReturnKey}
            returnKeyType={returnKeyType}
            submitBehavior={returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accentFill}
            style={[fieldStyles.input, { color: colors.text }]}
            {...inputProps}
          />
        </View>
        <FieldError name={name} />
      </Fill>
      {trailing}
    </Pressable>
  );
}

export const fieldStyles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: 62,
    paddingHorizontal: SPACING.panelHorizontal,
    paddingVertical: SPACING.small,
  },
  inputArea: {
    justifyContent: 'center',
    minHeight: TYPOGRAPHY.caption.lineHeight + TYPOGRAPHY.body.lineHeight,
  },
  restingLabel: { justifyContent: 'center', pointerEvents: 'none' },
  input: {
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: TYPOGRAPHY.body.lineHeight,
    padding: 0,
  },
});
