import {
  formatBogotaDay,
  getBusinessDate,
  getBusinessDateInterval,
  type OpeningHours,
  parseBogotaDateTime,
  toBogotaWallClock,
} from '@cocuyo/core';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices, useTheme, useTranslation } from '../../hooks';
import { capitalizeText, type Translator } from '../../locales';
import type { PickerProps } from '../../services/device/dateTimePicker';
import {
  Column,
  FieldError,
  fieldStyles,
  Fill,
  Footnote,
  Group,
  Icon,
  Text,
  Touchable,
} from '../ui';
import { formatShifts } from '../venues/venueFormatting';
import { type ReservationValues, splitDateTime } from './reservationValues';

const FIELDS = [
  { mode: 'date', icon: 'calendar-outline' },
  { mode: 'time', icon: 'clock-outline' },
] as const;

/** Gives the day's hours or, after midnight, the night to which the time belongs. */
function describeDay(dateTime: Date, hours: OpeningHours[], { t, language }: Translator): string {
  const businessDate = getBusinessDate(dateTime);
  if (businessDate !== splitDateTime(dateTime).date) {
    const day = formatBogotaDay(getBusinessDateInterval(businessDate).start, language);
    return t('reservations.afterMidnight', { day });
  }
  const shifts = formatShifts(hours, toBogotaWallClock(dateTime).getDay());
  return shifts.length > 0
    ? t('reservations.hoursOnDate', { hours: shifts.join(', ') })
    : t('reservations.closedOnDate');
}

export function DateTimeFields({ hours, now }: { hours: OpeningHours[]; now: Date }): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const { colorScheme } = useTheme();
  const { Picker } = useServices().dateTimePicker;
  const { values, setFieldValue, setFieldTouched } = useFormikContext<ReservationValues>();
  const [openMode, setOpenMode] = useState<PickerProps['mode']>();

  const dateTime = parseBogotaDateTime(values.date, values.time);
  const valueTexts = {
    date: capitalizeText(formatBogotaDay(dateTime, language)),
    time: values.time,
  };

  function togglePicker(mode: PickerProps['mode']): void {
    Keyboard.dismiss();
    setOpenMode(openMode === mode ? undefined : mode);
  }

  async function changeValue(mode: PickerProps['mode'], selectedValue: Date): Promise<void> {
    await setFieldValue(mode, splitDateTime(selectedValue)[mode]);
    // The time field shows the error for both. The previous call has already validated.
    await setFieldTouched('time', true, false);
  }

  return (
    <Column gap="small">
      <Group>
        {FIELDS.map(({ mode, icon }) => (
          <View key={mode}>
            <Touchable
              aria-label={t(`reservations.${mode}`)}
              aria-valuetext={valueTexts[mode]}
              aria-expanded={openMode === mode}
              onPress={() => togglePicker(mode)}
              style={fieldStyles.field}
            >
              <Icon name={icon} />
              <Fill>
                <Text variant="caption" color="secondaryText">
                  {t(`reservations.${mode}`)}
                </Text>
                <Text color={openMode === mode ? 'accent' : 'text'}>{valueTexts[mode]}</Text>
                <FieldError name={mode} />
              </Fill>
              <Icon
                name={openMode === mode ? 'chevron-up' : 'chevron-down'}
                color="secondaryText"
              />
            </Touchable>
            {openMode === mode && (
              <Picker
                mode={mode}
                value={dateTime}
                minimumDate={mode === 'date' ? now : undefined}
                language={language}
                colorScheme={colorScheme}
                onChange={(selectedValue) => changeValue(mode, selectedValue)}
                onClose={() => setOpenMode(undefined)}
              />
            )}
          </View>
        ))}
      </Group>
      <Footnote>{describeDay(dateTime, hours, translator)}</Footnote>
    </Column>
  );
}
