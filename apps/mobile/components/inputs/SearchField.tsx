import { MAX_SEARCH_TEXT_LENGTH } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { Surface } from '../cards/Panel';
import { Icon } from '../typography/Icon';
import { MAX_FONT_SCALE } from '../typography/Text';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Surface style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accentFill}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('explore.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    borderRadius: RADIUS.pill,
    paddingLeft: SPACING.cardGap,
    paddingRight: SPACING.tiny,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
