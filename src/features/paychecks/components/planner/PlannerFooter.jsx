import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import { spacing } from '../../../../constants/theme';
import { usePlanner } from '../../hooks/usePlanner';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import { useSavePlan } from '../../hooks/useSavePlan';
import PlanCounter from './PlanCounter';

/** The counter and the main action. Debt Rescue starts balanced, so it shows the counter only once it is not. */
export default function PlannerFooter({ isRescueOpen = false }) {
  const { t } = useTranslation();
  const { actions } = usePlanner();
  const { status, amount } = usePlanStatus({ isRescueOpen });
  const save = useSavePlan();
  const isBalanced = status === 'balanced';
  const hasCounter = !isRescueOpen || !isBalanced;

  return (
    <>
      <ErrorBanner error={save.error} />
      <View style={styles.row}>
        {hasCounter && <PlanCounter status={status} amount={amount} />}
        {status === 'short' ? (
          <Button label={t('common.actions.continue')} onPress={actions.openRescue} style={styles.button} />
        ) : (
          <Button
            label={hasCounter ? t('common.actions.save') : t('paychecks.rescue.save')}
            disabled={!isBalanced}
            isLoading={save.isRunning}
            onPress={() => save.run()}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 112 },
});
