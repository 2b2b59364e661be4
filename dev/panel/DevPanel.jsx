import { DevSettings, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { lightTheme, spacing } from '../../src/constants/theme';
import { AppContext } from '../../src/store/AppContext';
import { browserDevMenu } from '../browser/browserDevMenu';
import BillingPanel from './BillingPanel';
import PushPanel from './PushPanel';

const TITLE = 'Developer panel';
const STATUS_BAR_CLEARANCE = 72;

const useIsOpen = create(() => false);
const closePanel = () => useIsOpen.setState(false);

const isBrowser = Platform.OS === 'web';
const devMenu = isBrowser ? browserDevMenu : DevSettings;
devMenu.addMenuItem(TITLE, () => useIsOpen.setState(true));

/** Controls the stand-ins. It opens from the phone's developer menu, or from a button beside the preview. */
export default function DevPanel({ services }) {
  return (
    <Modal visible={useIsOpen()} aria-label={TITLE} onRequestClose={closePanel}>
      <View style={[styles.background, styles.header]}>
        <AppText variant="title" role="heading">
          {TITLE}
        </AppText>
        <Button label="Close" onPress={closePanel} />
      </View>
      <ScrollView style={styles.background} contentContainerStyle={styles.content}>
        {/* The panel is outside App, and the shared hooks read `services` from this context. */}
        <AppContext value={{ services }}>
          <BillingPanel services={services} />
          {/* A phone has the real PushService. */}
          {isBrowser && <PushPanel push={services.push} onReminderPress={closePanel} />}
        </AppContext>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: lightTheme.colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingTop: STATUS_BAR_CLEARANCE,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
