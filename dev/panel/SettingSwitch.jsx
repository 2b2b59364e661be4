import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import ControlLabel from '../../src/components/form/ControlLabel';
import Switch from '../../src/components/form/Switch';

/** Toggles the boolean `fieldName` of a stand-in's zustand `store`. */
export default function SettingSwitch({ label, store, fieldName }) {
  const isOn = useStore(store, (state) => state[fieldName]);

  return (
    <View style={styles.row}>
      <ControlLabel label={label} />
      <Switch label={label} value={isOn} onChange={(value) => store.setState({ [fieldName]: value })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
