import { TextInput } from 'react-native';

/** `services.DateTimePicker` in tests: an input labelled "date picker" or "time picker" that takes ISO text. */
export default function TestDateTimePicker({ mode, value, onChange }) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onChange} />;
}
