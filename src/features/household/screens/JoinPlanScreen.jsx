import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { usePlan } from '../../../hooks/usePlan';
import { selectCurrentMember, selectPartner } from '../../../store/selectors/members';
import { selectPlanName } from '../../../store/selectors/settings';
import JoinForm from '../components/JoinForm';

/** Optional params: `code` from an invite link, and the `displayName` typed on Household Setup. */
export default function JoinPlanScreen({ navigation, route }) {
  const { code, displayName = '' } = route.params ?? {};
  const { t } = useTranslation();
  const currentMember = usePlan(selectCurrentMember);
  const partner = usePlan(selectPartner);
  const planName = usePlan(selectPlanName);

  if (partner) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="conversation"
          title={t('household.join.alreadySharingTitle')}
          message={t('household.join.alreadySharingMessage', { planName })}
          action={{ label: t('household.join.backToPlan'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return <JoinForm linkCode={code} defaultDisplayName={currentMember?.displayName ?? displayName} />;
}
