import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildInviteLink } from '../../../domain/inviteCode';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { usePartnerInvite } from '../hooks/usePartnerInvite';
import CodeCard from './CodeCard';
import PairingDiagram from './PairingDiagram';

/** Invite Partner while the household has one member. During `isSetupStep` the plan and its code are new. */
export default function Invitation({ header, isSetupStep, onClose }) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const isShortWindow = useIsShortWindow();
  const { invite, isExpired, creation } = usePartnerInvite();
  const [isShared, setIsShared] = useState(false);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);
  const needsNewCode = isExpired || creation.error !== null;
  const codeMessage = isExpired ? t('household.invite.expiredMessage') : t('household.invite.message');

  const share = useAsyncAction(async () => {
    const { code } = invite;
    await shareSheet.shareText(t('household.invite.shareMessage', { code, link: buildInviteLink(code) }));
    setIsShared(true);
  });

  function replaceCode() {
    setIsConfirmingReplacement(false);
    setIsShared(false);
    creation.run();
  }

  const footer = (
    <>
      <ErrorBanner error={share.error} />
      {needsNewCode ? (
        <Button
          icon={RefreshCw}
          label={creation.error ? t('common.actions.retry') : t('household.invite.renew')}
          onPress={replaceCode}
        />
      ) : (
        <Button icon={Share} label={t('household.invite.share')} disabled={!invite} onPress={share.run} />
      )}
      <Button
        variant="text"
        label={isShared ? t('common.actions.done') : t('household.invite.later')}
        onPress={onClose}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      {!isShortWindow && <PairingDiagram />}
      <ScreenTitle
        align="center"
        title={t('household.invite.title')}
        message={creation.error ? null : codeMessage}
      />
      {!isSetupStep && !needsNewCode && (
        <Banner
          icon={History}
          title={t('household.invite.historyTitle')}
          message={t('household.invite.historyMessage')}
        />
      )}
      {/* A failed replacement may already have revoked the previous code, so that code is not shown. */}
      {creation.error ? (
        <ErrorBanner error={creation.error} title={t('household.code.failed')} />
      ) : (
        <CodeCard invite={invite} isExpired={isExpired} onCopy={() => setIsShared(true)}>
          {!isSetupStep && (
            <Button
              variant="outline"
              icon={RefreshCw}
              label={t('household.invite.newCode')}
              disabled={!invite}
              onPress={() => setIsConfirmingReplacement(true)}
            />
          )}
        </CodeCard>
      )}
      <ConfirmSheet
        isVisible={isConfirmingReplacement}
        title={t('household.invite.replaceTitle')}
        message={t('household.invite.replaceMessage')}
        confirmLabel={t('household.invite.replaceConfirm')}
        onConfirm={replaceCode}
        onCancel={() => setIsConfirmingReplacement(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
