import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';

/** A centred question, `prompt`, followed by the text button that answers it. */
export default function PromptLink({ prompt, label, onPress }) {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" align="center">
        {prompt}
      </AppText>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
