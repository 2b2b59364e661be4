import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import DateTimeSheet from '../../../../components/form/DateTimeSheet';
import OptionSheet from '../../../../components/form/OptionSheet';
import Avatar from '../../../../components/members/Avatar';
import { size, spacing } from '../../../../constants/theme';
import { addDays } from '../../../../domain/dates';
import { needsRescue } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { selectMembers } from '../../../../store/selectors/members';
import { usePlanner, usePlannerState } from '../../hooks/usePlanner';
import PayScheduleButton from './PayScheduleButton';

// Allows quarterly pay, and keeps a mistyped year from protecting years of Essentials.
const MAX_DAYS_AHEAD = 93;

/** The paycheck's earner, date and next payday. */
export default function PaycheckChips() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const members = usePlan(selectMembers);
  const today = usePlan((state) => state.today);
  const { plan, actions } = usePlanner();
  const isShort = usePlannerState((state) => needsRescue(plan, state.edits));
  const [openValueName, setOpenValueName] = useState(null);

  const canChangeEarner = members.some((member) => member.id !== plan.earnerId);
  const earnerOptions = members.map(({ id }) => ({
    value: id,
    label: getMemberName(id),
    leading: <Avatar memberId={id} />,
  }));

  function openSheet(valueName) {
    // Leaving a short amount opens Debt Rescue, which would replace these chips and their sheets.
    if (isShort) actions.dismissRescue();
    Keyboard.dismiss();
    setOpenValueName(valueName);
  }

  function getSheetProps(valueName) {
    return { isVisible: openValueName === valueName, onClose: () => setOpenValueName(null) };
  }

  return (
    <View>
      <ChipRow>
        {canChangeEarner && (
          <Chip
            accessibilityHint={t('paychecks.planner.earnerHint')}
            leading={<Avatar memberId={plan.earnerId} size={size.avatarSmall} />}
            label={getMemberName(plan.earnerId)}
            onPress={() => openSheet('earnerId')}
            style={styles.chip}
          />
        )}
        <Chip
          caption={t('paychecks.planner.date')}
          label={formatDate(plan.date)}
          onPress={() => openSheet('date')}
          style={styles.chip}
        />
        <Chip
          caption={t('paychecks.planner.nextPayday')}
          label={plan.nextPayday ? formatDate(plan.nextPayday) : t('common.actions.add')}
          onPress={() => openSheet('nextPaydayOverride')}
          style={styles.chip}
        />
      </ChipRow>
      <PayScheduleButton />
      <OptionSheet
        title={t('paychecks.planner.earnerTitle')}
        options={earnerOptions}
        value={plan.earnerId}
        onChange={actions.changeEarner}
        {...getSheetProps('earnerId')}
      />
      <DateTimeSheet
        title={t('paychecks.planner.dateTitle')}
        value={plan.date}
        max={addDays(today, MAX_DAYS_AHEAD)}
        onChange={(date) => actions.changeValues({ date })}
        {...getSheetProps('date')}
      />
      <DateTimeSheet
        title={t('paychecks.planner.nextPaydayTitle')}
        value={plan.nextPayday}
        min={addDays(plan.date, 1)}
        max={addDays(plan.date, MAX_DAYS_AHEAD)}
        onChange={(nextPaydayOverride) => actions.changeValues({ nextPaydayOverride })}
        {...getSheetProps('nextPaydayOverride')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
