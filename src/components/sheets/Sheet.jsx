import { useContext, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppLockContext } from '../AppLockContext';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet inside a screen. The close button, the scrim, a drag and Android's back call `onClose`.
 * `panelProps` are those of `SheetPanel`: `title`, `subtitle`, `leading` and `footer`.
 * iOS presents one modal per parent, so a sheet that opens over another must be among its `children`.
 * `onShow` and `onDismiss` are for `useSheetDismissal`.
 */
export default function Sheet({ isVisible, onClose, onShow, onDismiss, ...panelProps }) {
  const isAppLocked = useContext(AppLockContext);
  const [isPresented, setIsPresented] = useState(false);

  // On Android the newest modal is on top, so a sheet that opened now would cover the lock screen.
  if (!isAppLocked && isPresented !== isVisible) setIsPresented(isVisible);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panelProps.title}
      onRequestClose={() => onClose()}
      onShow={onShow}
      onDismiss={onDismiss}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel isOpen={isPresented} onClose={onClose} {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
