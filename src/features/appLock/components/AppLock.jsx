import { Platform, StyleSheet, View } from 'react-native';

import { AppLockContext } from '../../../components/AppLockContext';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSession } from '../../../hooks/useSession';
import { useAppLock } from '../hooks/useAppLock';
import { useIsAppActive } from '../hooks/useIsAppActive';
import PrivacyCover from './PrivacyCover';
import WindowOverlay from './WindowOverlay';

// Android's preview is hidden by plugins/withHiddenRecentsPreview. A cover would only flash on each return.
const NEEDS_SWITCHER_COVER = Platform.OS !== 'android';

/**
 * Covers a signed-in app while it is locked and, with or without app lock, in the app switcher.
 * `children` stay mounted, so navigation state and typed text survive.
 */
export default function AppLock({ children }) {
  const isSignedIn = useSession((state) => state.stage !== 'signedOut');
  const isAppLockEnabled = usePreferences((state) => state.isAppLockEnabled);
  const isAppActive = useIsAppActive();
  const { isLocked, hasFailed, unlockApp } = useAppLock(isSignedIn && isAppLockEnabled);
  const isCovered = isLocked || (NEEDS_SWITCHER_COVER && isSignedIn && !isAppActive);

  return (
    <>
      {/* Without `collapsable={false}`, toggling `aria-hidden` would reparent the native views. */}
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        <AppLockContext value={isLocked}>{children}</AppLockContext>
      </View>
      {isCovered && (
        <WindowOverlay>
          <PrivacyCover isLocked={isLocked} hasFailed={hasFailed} onUnlock={unlockApp} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
