import { parseBogotaDateTime } from '@cocuyo/core';
import { splitDateTime } from '@cocuyo/mobile/components/reservations/reservationValues';
import { COLORS, FONTS, RADIUS, SPACING } from '@cocuyo/mobile/constants/theme';
import type { DateTimePicker, PickerProps } from '@cocuyo/mobile/services/device/dateTimePicker';
import type { ReactNode } from 'react';

/** The browser's own date or time input. */
function Picker({ mode, value, minimumDate, colorScheme, onChange }: PickerProps): ReactNode {
  const colors = COLORS[colorScheme];

  function changeText(text: string): void {
    const parts = { ...splitDateTime(value), [mode]: text };
    const nextValue = parseBogotaDateTime(parts.date, parts.time);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={splitDateTime(value)[mode]}
      min={minimumDate && splitDateTime(minimumDate)[mode]}
      onChange={(event) => changeText(event.target.value)}
      style={{
        colorScheme,
        margin: `0 ${SPACING.panelHorizontal}px ${SPACING.panelVertical}px`,
        padding: SPACING.medium,
        border: 'none',
        borderRadius: RADIUS.small,
        background: colors.secondaryFill,
        color: colors.text,
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}

export const fakeDateTimePicker: DateTimePicker = { Picker };
