import { atTimeOfDay, timeOfDay } from '@english-podcast/core/reminderTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { colors } from '../../lib/theme';
import { Button } from '../ui/Button';

export interface TimeFieldProps {
  label: string;
  /** HH:mm */
  time: string;
  onChange(time: string): void;
}

/** iOS draws its picker in place; Android's is a dialog. */
export function TimeField({ label, time, onChange }: TimeFieldProps) {
  const picker = {
    mode: 'time',
    value: new Date(atTimeOfDay(time, Date.now())),
    onValueChange: (_event: unknown, moment: Date) => onChange(timeOfDay(moment)),
  } as const;

  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} accessibilityLabel={label} accentColor={colors.primary} />;
  return (
    <Button
      variant="outline"
      compact
      label={time}
      aria-label={`${label} ${time}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  );
}
