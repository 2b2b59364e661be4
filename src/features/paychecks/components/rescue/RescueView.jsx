import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';

import ShowAmountsButton from '../../../../components/amounts/ShowAmountsButton';
import Button from '../../../../components/Button';
import Screen from '../../../../components/layout/Screen';
import ScreenHeader from '../../../../components/layout/ScreenHeader';
import { listRescueLines } from '../../../../domain/planner/plannerEdits';
import { summarizeRescue } from '../../../../domain/planner/rescue';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { usePlanner, usePlannerInput, usePlannerState } from '../../hooks/usePlanner';
import BucketsSection from '../planner/BucketsSection';
import PaycheckNotices from '../planner/PaycheckNotices';
import PlannerFooter from '../planner/PlannerFooter';
import ExpectedPayBanner from './ExpectedPayBanner';
import RescueList from './RescueList';
import RescueNotes from './RescueNotes';
import RescueSummary from './RescueSummary';

export default function RescueView() {
  const { t } = useTranslation();
  const scrollViewRef = useAnimatedRef();
  const { plan, actions } = usePlanner();
  const { paycheckAmount, amounts } = usePlannerInput((input) => input);
  const rescueOrder = usePlannerState((state) => state.edits.rescueOrder);
  const rescue = summarizeRescue(plan, listRescueLines(plan, rescueOrder), amounts);
  useAnnouncement(t('paychecks.rescue.opened'));

  // Once shown, the buckets stay, so that clearing an amount does not remove the input being edited.
  const [areBucketsVisible, setAreBucketsVisible] = useState(false);
  if (!areBucketsVisible && rescue.coveredAmount < paycheckAmount) setAreBucketsVisible(true);

  function showBuckets() {
    const firstBucketLine = plan.flexibleLines.find((line) => line.targetType === 'bucket');
    if (firstBucketLine) actions.revealLine(firstBucketLine.key);
    setAreBucketsVisible(true);
  }

  return (
    <Screen
      ref={scrollViewRef}
      header={
        <ScreenHeader
          title={t('paychecks.rescue.title')}
          onBack={actions.dismissRescue}
          trailing={<ShowAmountsButton />}
        />
      }
      footer={<PlannerFooter isRescueOpen />}
      isFooterRaised={areBucketsVisible}
    >
      <PaycheckNotices />
      {rescue.coveringPayday && <ExpectedPayBanner payday={rescue.coveringPayday} />}
      <RescueSummary rescue={rescue} paycheckAmount={paycheckAmount} essentialsTotal={plan.essentialsTotal} />
      <RescueList items={rescue.items} scrollViewRef={scrollViewRef} />
      {areBucketsVisible && <BucketsSection />}
      <RescueNotes isCoveredByExpectedPay={rescue.coveringPayday !== null} />
      {!areBucketsVisible && (
        <Button
          variant="text"
          size="small"
          icon={ShoppingBasket}
          label={t('paychecks.rescue.keepMoney')}
          onPress={showBuckets}
        />
      )}
    </Screen>
  );
}
