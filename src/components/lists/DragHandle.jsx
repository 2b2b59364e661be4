import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { size } from '../../constants/theme';
import Icon from '../Icon';

/** The grip of a row of `ReorderList`. Keep it outside the row's button, so that a drag is never a press. */
export default function DragHandle() {
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon icon={GripVertical} color="textSecondary" strokeWidth={2.5} />
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
