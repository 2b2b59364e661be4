import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import SectionHeader from './SectionHeader';

/** A `SectionHeader` (`title`, `badge`, `trailing`, `action`) and its content as one block of a `Screen`. */
export default function Section({ children, ...headerProps }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
