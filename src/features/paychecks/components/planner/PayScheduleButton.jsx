import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/Button';
import { spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { selectMembers } from '../../../../store/selectors/members';
import { usePlanner } from '../../hooks/usePlanner';

/** Clears an overridden next payday, or else offers a pay schedule to an earner who has none. */
export default function PayScheduleButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const members = usePlan(selectMembers);
  const { plan, actions } = usePlanner();
  const { earnerId, nextPayday, defaultNextPayday } = plan;
  const buttonProps = { variant: 'text', size: 'small', style: styles.button };

  if (nextPayday !== defaultNextPayday) {
    return (
      <Button
        {...buttonProps}
        icon={RotateCcw}
        label={
          defaultNextPayday
            ? t('paychecks.planner.resetNextPayday', { date: formatDate(defaultNextPayday) })
            : t('paychecks.planner.clearNextPayday')
        }
        onPress={() => actions.changeValues({ nextPaydayOverride: null })}
      />
    );
  }

  const canAddSchedule = members.some((member) => member.id === earnerId && !member.paySchedule);
  if (!canAddSchedule || plan.isCorrection) return null;

  return (
    <Button
      {...buttonProps}
      icon={CalendarPlus}
      label={t('paychecks.planner.addSchedule')}
      onPress={() => navigation.navigate('PaySchedule', { memberId: earnerId })}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: -spacing.md },
});
