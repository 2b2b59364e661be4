import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../constants/theme';
import { buildCompletionChanges } from '../domain/meetings/nextMoves';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormat } from '../hooks/useFormat';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useMemberName } from '../hooks/useMemberName';
import { usePlan } from '../hooks/usePlan';
import { useServices } from '../hooks/useServices';
import { selectUserId } from '../store/selectors/members';
import AppText from './AppText';
import ErrorBanner from './feedback/ErrorBanner';
import Checkbox from './form/Checkbox';
import LedgerRow from './ledger/LedgerRow';
import Avatar from './members/Avatar';

/** A row of a `RowGroup`. Its checkbox completes `nextMove`, and the rest of it opens the editor. */
export default function NextMoveRow({ nextMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const isLargeText = useIsLargeText();
  const userId = usePlan(selectUserId);
  const today = usePlan((state) => state.today);
  const saveChanges = usePlan((state) => state.saveChanges);
  const { id, text, assigneeId, dueDate, completion } = nextMove;
  const isDone = Boolean(completion);
  const isPastDue = !isDone && dueDate < today;

  const setDone = useAsyncAction((isChecked) => {
    const newCompletion = isChecked ? { memberId: userId, date: today, time: clock.now() } : null;
    return saveChanges(buildCompletionChanges(id, newCompletion));
  });

  function describeStatus() {
    const name = getMemberName(assigneeId);
    if (isDone) return t('meetings.nextMove.done', { name, date: formatDate(completion.date) });
    if (isPastDue) return t('meetings.nextMove.wasDue', { name, date: formatDate(dueDate) });
    if (dueDate === today) return t('meetings.nextMove.dueToday', { name });
    return t('meetings.nextMove.due', { name, date: formatDate(dueDate) });
  }

  // A button must not contain another control, so the checkbox is a sibling drawn over the row's gap.
  return (
    <View>
      <View>
        <View style={[styles.checkbox, isLargeText && styles.checkboxOnFirstLine]}>
          <Checkbox label={text} value={isDone} onChange={setDone.run} />
        </View>
        <LedgerRow
          leading={<View style={styles.checkboxGap} />}
          title={
            <AppText
              variant="label"
              color={isDone ? 'textSecondary' : 'textPrimary'}
              maxLineCount={3}
              style={isDone && styles.doneText}
            >
              {text}
            </AppText>
          }
          subtitle={describeStatus()}
          subtitleColor={isPastDue ? 'warning' : 'textSecondary'}
          trailing={!isLargeText && <Avatar memberId={assigneeId} size={size.avatarMedium} />}
          isPending={nextMove.isPending}
          onPress={() => navigation.navigate('NextMoveEditor', { nextMoveId: id })}
          style={styles.row}
        />
      </View>
      {setDone.error && (
        <View style={styles.error}>
          <ErrorBanner error={setDone.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.row },
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    left: spacing.md,
    justifyContent: 'center',
  },
  checkboxOnFirstLine: { maxHeight: size.row },
  checkboxGap: { width: size.iconTile },
  doneText: { textDecorationLine: 'line-through' },
  error: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.md },
});
