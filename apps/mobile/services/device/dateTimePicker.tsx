import type { Language } from '@cocuyo/core';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { ColorScheme } from '../../constants/theme';

// The system resolves this name, so it does not depend on the Intl data of Hermes.
const TIME_ZONE_NAME = 'America/Bogota';

// iOS takes the clock format from the locale. These use 24 hours, like the rest of the app.
const IOS_LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-GB' };

export interface PickerProps {
  mode: 'date' | 'time';
  /** Shown and edited in Bogotá time, whatever the device's zone. */
  value: Date;
  minimumDate: Date | undefined;
  language: Language;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  /** Called when a dialog closes, with or without a change. */
  onClose: () => void;
}

export interface DateTimePicker {
  /** While mounted, shows a dialog on Android and a spinner in place on iOS. */
  Picker: ComponentType<PickerProps>;
}

// The library's own Android component reopens its dialog whenever a callback prop changes.
function AndroidPicker({ mode, value, minimumDate, onChange, onClose }: PickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: true,
      timeZoneName: TIME_ZONE_NAME,
      onValueChange(_event, selectedValue) {
        onClose();
        onChange(selectedValue);
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({
  mode,
  value,
  minimumDate,
  language,
  colorScheme,
  onChange,
}: PickerProps): ReactNode {
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      minuteInterval={5}
      locale={IOS_LOCALES[language]}
      themeVariant={colorScheme}
      timeZoneName={TIME_ZONE_NAME}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.spinner}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker,
};

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
