import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import SheetPanel from './SheetPanel';

/**
 * A bottom sheet inside a screen. The close button, the scrim, a drag and Android's back call `onClose`.
 * `panelProps` are those of `SheetPanel`: `title`, `subtitle`, `leading`, `footer`, `isScrollable`.
 * iOS presents one modal per parent, so a sheet that opens over another must be among its `children`.
 */
export default function Sheet({ isVisible, onClose, ...panelProps }) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panelProps.title}
      onRequestClose={() => onClose()}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel isOpen={isVisible} onClose={onClose} {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
