import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import LineMarker from '../../../components/LineMarker';
import { size } from '../../../constants/theme';

/** The icon and caption at the top of a card on Home. `trailing` goes at the end of the line. */
export default function CardLabel({ icon, label, trailing }) {
  return (
    <View style={styles.line}>
      <LineMarker textVariant="footnote">
        <Icon icon={icon} color="primaryText" size={size.iconSmall} />
      </LineMarker>
      <AppText variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
