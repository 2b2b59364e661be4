import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

const PATTERNS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// The time picker needs a full date. This one has no daylight saving transition.
const TIME_REFERENCE_DATE = '2001-01-01';

function buildNativeProps({ mode, value, min, max, onChange }) {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: min ? parseISO(`${min}T00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
    onValueChange: (event, date) => onChange(lightFormat(date, PATTERNS_BY_MODE[mode])),
  };
}

// The library's Android component resets the dialog's selection whenever a handler's identity changes.
function AndroidDialog({ onDismiss, ...pickerProps }) {
  const { mode } = pickerProps;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildNativeProps(pickerProps), onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * `services.DateTimePicker` on a phone. With `mode` 'date', `value`, `min` and `max` are local 'YYYY-MM-DD'
 * dates; with 'time', `value` is 'HH:mm'. If `isDialog`, mounting it opens a dialog that ends in
 * `onChange(value)` or `onDismiss()`. Otherwise it renders inline and calls `onChange(value)` on each change.
 */
export default function NativeDateTimePicker({ label, theme, ...pickerProps }) {
  if (NativeDateTimePicker.isDialog) {
    return <AndroidDialog {...pickerProps} />;
  }
  return (
    <DateTimePicker
      {...buildNativeProps(pickerProps)}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={theme.colors.primary}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

NativeDateTimePicker.isDialog = Platform.OS === 'android';

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
