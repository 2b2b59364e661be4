import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../../../components/feedback/Banner';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { selectUserId } from '../../../../store/selectors/members';
import { selectPaycheckRecord } from '../../../../store/selectors/planner';
import { usePlanner, usePlannerState } from '../../hooks/usePlanner';

/** Warns of a possible duplicate, and of what the partner did to this paycheck since the planner opened. */
export default function PaycheckNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { plan } = usePlanner();
  const userId = usePlan(selectUserId);
  const paycheck = usePlan((state) => selectPaycheckRecord(state, plan.paycheckId));
  const openedUpdateTime = usePlannerState((state) => state.openedPaycheck?.updatedAt);

  const isChangedByPartner =
    paycheck !== null && paycheck.updatedBy !== userId && paycheck.updatedAt !== openedUpdateTime;
  const changeKey = paycheck?.deleted
    ? 'paychecks.planner.partnerDeleted'
    : 'paychecks.planner.partnerChanged';

  return (
    <>
      {isChangedByPartner && (
        <Banner isAnnounced message={t(changeKey, { name: getMemberName(paycheck.updatedBy) })} />
      )}
      {plan.duplicatePaycheckId && (
        <Banner
          tone="warning"
          title={t('paychecks.possibleDuplicate')}
          message={t('paychecks.planner.duplicateMessage', {
            name: getMemberName(plan.earnerId),
            date: formatDate(plan.date),
          })}
          onPress={() => navigation.navigate('PaydayPromise', { paycheckId: plan.duplicatePaycheckId })}
        />
      )}
    </>
  );
}
