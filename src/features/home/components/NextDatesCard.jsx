import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Touchable from '../../../components/Touchable';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectNextDebtDue } from '../../../store/selectors/commitments';
import { selectPaydayAfterToday } from '../../../store/selectors/home';
import CardLabel from './CardLabel';

function useHasColumns() {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  return !isLargeText && !isNarrowWindow;
}

function DateCell({ icon, label, title, detail, linkLabel, onPress }) {
  const hasColumns = useHasColumns();

  return (
    <Touchable onPress={onPress} style={[styles.cell, hasColumns && styles.column]}>
      <CardLabel icon={icon} label={label} />
      <AppText variant="subheading" maxLineCount={2}>
        {title}
      </AppText>
      <AppText
        variant={linkLabel ? 'footnoteStrong' : 'footnote'}
        color={linkLabel ? 'primaryText' : 'textSecondary'}
      >
        {linkLabel ?? detail}
      </AppText>
    </Touchable>
  );
}

function PaydayCell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDays } = useFormat();
  const getMemberName = useMemberName();
  const payday = usePlan(selectPaydayAfterToday);

  if (!payday) {
    return (
      <DateCell
        icon={Wallet}
        label={t('home.nextPayday.label')}
        title={t('home.nextPayday.unknown')}
        linkLabel={t('home.nextPayday.addSchedule')}
        onPress={() => navigation.navigate('PaySchedule')}
      />
    );
  }

  const name = payday.earnerIds.length > 1 ? t('common.members.both') : getMemberName(payday.earnerIds[0]);
  return (
    <DateCell
      icon={Wallet}
      label={t('home.nextPayday.label')}
      title={formatDate(payday.date, 'weekday')}
      detail={t('home.nextPayday.detail', { name, relativeDays: formatRelativeDays(payday.date) })}
      onPress={() => navigation.navigate('Upcoming')}
    />
  );
}

function DebtDueCell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatRelativeDays } = useFormat();
  const obligation = usePlan(selectNextDebtDue);

  if (!obligation) {
    return (
      <DateCell
        icon={CalendarClock}
        label={t('home.nextDue.span')}
        title={t('home.nextDue.none')}
        linkLabel={t('home.nextDue.lookAhead')}
        onPress={() => navigation.navigate('Upcoming')}
      />
    );
  }

  const { name, targetId, dueMonth, dueDate, unpaidAmount } = obligation;
  return (
    <DateCell
      icon={CalendarClock}
      label={t('home.nextDue.label', { relativeDays: formatRelativeDays(dueDate) })}
      title={name}
      detail={t('home.nextDue.detail', {
        amount: formatAmount(unpaidAmount),
        date: formatDate(dueDate, 'weekday'),
      })}
      onPress={() => navigation.navigate('Obligation', { targetId, dueMonth })}
    />
  );
}

/** The next payday beside the next debt that is due within 7 days. */
export default function NextDatesCard() {
  const { colors } = useTheme();
  const hasColumns = useHasColumns();

  return (
    <Card style={[styles.card, hasColumns && styles.columns]}>
      <PaydayCell />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <DebtDueCell />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { gap: spacing.xxs },
  divider: { minWidth: size.divider, minHeight: size.divider },
});
