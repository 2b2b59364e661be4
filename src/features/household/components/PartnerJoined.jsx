import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Screen from '../../../components/layout/Screen';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMemberName } from '../../../hooks/useMemberName';
import { playSuccessHaptic } from '../../../services/haptics';
import PairingDiagram from './PairingDiagram';

/** Invite Partner once the household has two members. */
export default function PartnerJoined({ header, partnerId, onClose }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const title = t('household.invite.joinedTitle', { name: getMemberName(partnerId) });
  useAnnouncement(title);

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.actions.continue')} onPress={onClose} />}
      contentStyle={styles.content}
    >
      <PairingDiagram />
      <ScreenTitle align="center" title={title} message={t('household.invite.joinedMessage')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
