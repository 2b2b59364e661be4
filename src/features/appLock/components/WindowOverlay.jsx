import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Renders `children` above every screen and open sheet, and confines screen readers to them. */
export default function WindowOverlay({ children }) {
  const { t } = useTranslation();

  // iOS presents one modal per parent, so a `Modal` would not appear over an open sheet.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.appName')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
