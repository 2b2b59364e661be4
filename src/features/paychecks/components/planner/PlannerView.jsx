import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ShowAmountsButton from '../../../../components/amounts/ShowAmountsButton';
import Banner from '../../../../components/feedback/Banner';
import Screen from '../../../../components/layout/Screen';
import ScreenHeader from '../../../../components/layout/ScreenHeader';
import { spacing } from '../../../../constants/theme';
import { usePlanner, usePlannerState } from '../../hooks/usePlanner';
import BucketsSection from './BucketsSection';
import DeletePaycheckButton from './DeletePaycheckButton';
import EssentialsSection from './EssentialsSection';
import PaycheckAmountInput from './PaycheckAmountInput';
import PaycheckChips from './PaycheckChips';
import PaycheckNotices from './PaycheckNotices';
import PlannerFooter from './PlannerFooter';
import SetAsideSection from './SetAsideSection';

const TITLE_KEYS_BY_STATUS = {
  new: 'paychecks.planner.title',
  draft: 'paychecks.planner.draftTitle',
  planned: 'paychecks.planner.correctionTitle',
};

export default function PlannerView() {
  const { t } = useTranslation();
  const { isRescue, actions } = usePlanner();
  const status = usePlannerState((state) => state.openedPaycheck?.status ?? 'new');

  const header = (
    <ScreenHeader
      title={t(TITLE_KEYS_BY_STATUS[status])}
      leading="close"
      trailing={
        <>
          <ShowAmountsButton />
          {status !== 'new' && <DeletePaycheckButton />}
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={<PlannerFooter />} isFooterRaised contentStyle={styles.content}>
      <View style={styles.paycheck}>
        <PaycheckAmountInput />
        <PaycheckChips />
      </View>
      <PaycheckNotices />
      {isRescue && (
        <Banner
          tone="warning"
          icon={LifeBuoy}
          title={t('paychecks.planner.shortTitle')}
          message={t('paychecks.planner.shortMessage')}
          onPress={actions.openRescue}
        />
      )}
      <EssentialsSection />
      {!isRescue && <SetAsideSection />}
      {!isRescue && <BucketsSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  paycheck: { gap: spacing.sm },
});
