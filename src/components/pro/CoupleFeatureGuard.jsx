import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../hooks/usePlan';
import { useProAccess } from '../../hooks/useProAccess';
import { selectPartner } from '../../store/selectors/members';
import Button from '../Button';
import EmptyState from '../feedback/EmptyState';
import Screen from '../layout/Screen';
import InvitePartnerButton from '../members/InvitePartnerButton';

/**
 * Guards a Pro `feature` that needs two members. Until then it shows `intro`, the props of an `EmptyState`,
 * with the invite or the Paywall. `hasHistory` keeps `children` readable after a partner has left.
 */
export default function CoupleFeatureGuard({ feature, header, intro, hasHistory = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFeatureLocked } = useProAccess();
  const needsPartner = usePlan(selectPartner) === null && !hasHistory;
  if (!needsPartner && !isFeatureLocked(feature)) return children;

  const openPaywall = () => navigation.navigate('Paywall', { feature });

  return (
    <Screen header={header}>
      <EmptyState {...intro}>
        {needsPartner ? (
          <InvitePartnerButton />
        ) : (
          <Button label={t('agreements.guard.unlock')} onPress={openPaywall} />
        )}
      </EmptyState>
    </Screen>
  );
}
