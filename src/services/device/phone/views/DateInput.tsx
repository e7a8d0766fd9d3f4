import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTranslation } from '../../../../i18n/language';
import {
  Button,
  Dialog,
  Icon,
  IconButton,
  Text,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import {
  startOfDate,
  toCalendarDate,
} from '../../../../shared/utils/date.utils';
import { Palette, Space, Surfaces } from '../../../../theme';
import type { DateInputProps } from '../../views.types';

export function DateInput({
  label,
  value,
  earliest,
  isInvalid,
  onChange,
}: DateInputProps) {
  const { t, format, i18n } = useTranslation();
  const today = useToday();
  const [wheelDate, setWheelDate] = useState<Date>();
  const minimumDate = earliest ? startOfDate(earliest) : undefined;
  const text = value ? format.date(value) : t('device.chooseDate');
  const closeWheel = () => setWheelDate(undefined);

  function handlePicked(date: Date) {
    closeWheel();
    onChange(toCalendarDate(date));
  }

  // Android has a dialog of its own. iOS has only the wheel, which gets ours.
  function handleOpen() {
    const wanted = value ?? today;
    const first = startOfDate(
      earliest && earliest > wanted ? earliest : wanted,
    );
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: first,
        minimumDate,
        onValueChange: (_event, date) => handlePicked(date),
      });
    } else {
      setWheelDate(first);
    }
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        style={({ pressed }) => [
          styles.row,
          styles.input,
          pressed && styles.pressed,
          isInvalid && Surfaces.invalidInput,
        ]}
        onPress={handleOpen}
      >
        <Icon name="calendar" />
        <Text isQuiet={!value}>{text}</Text>
      </Pressable>
      {value !== undefined && (
        <IconButton
          icon="close"
          label={t('device.clearDate', { label })}
          onPress={() => onChange(undefined)}
        />
      )}
      {wheelDate && (
        <Dialog
          title={label}
          onClose={closeWheel}
          action={
            <Button
              label={t('common.done')}
              onPress={() => handlePicked(wheelDate)}
            />
          }
        >
          <DateTimePicker
            display="spinner"
            locale={i18n.language}
            value={wheelDate}
            minimumDate={minimumDate}
            style={styles.wheel}
            onValueChange={(_event, date) => setWheelDate(date)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  input: { ...Surfaces.input, flex: 1 },
  pressed: { backgroundColor: Palette.pressed },
  wheel: { alignSelf: 'center' },
});
