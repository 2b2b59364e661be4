import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../../../components/form/FieldError';
import InlineAmountInput from '../../../../components/form/InlineAmountInput';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/lists/ListRow';
import TextSlot from '../../../../components/TextSlot';
import { getBucketIcon } from '../../../../constants/bucketIcons';
import { size, spacing } from '../../../../constants/theme';
import { getLineAmount } from '../../../../domain/planner/planAmounts';
import { setLineAmount } from '../../../../domain/planner/plannerEdits';
import { useCommitmentText } from '../../../../hooks/useCommitmentText';
import { useFocusState } from '../../../../hooks/useFocusState';
import { useFormat } from '../../../../hooks/useFormat';
import { useAmountText } from '../../hooks/useAmountText';
import { usePlanner, usePlannerInput, usePlannerState } from '../../hooks/usePlanner';
import { describeLine } from '../../lineText';
import BalanceLineButton from './BalanceLineButton';

function getLineIcon({ kind, targetType, target }) {
  if (kind === 'setAside') return CalendarClock;
  return targetType === 'debt' ? TrendingDown : getBucketIcon(target);
}

/**
 * A plan line with its amount input. The active row, which is the one visited last, offers to balance the
 * plan. `isActiveByDefault` makes this row the active one until any is visited.
 */
export default function LineRow({ line, isActiveByDefault = false }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTitle } = useCommitmentText();
  const { plan, actions } = usePlanner();
  const amount = usePlannerInput(({ amounts }) => getLineAmount(line, amounts));
  const isActive = usePlannerState(({ visitedKeys }) =>
    visitedKeys.length > 0 ? visitedKeys.at(-1) === line.key : isActiveByDefault,
  );
  const hasAutoFocus = usePlannerState((state) => state.autoFocusKey === line.key);
  const { isFocused, focusProps } = useFocusState({ onFocus: () => actions.visitLine(line.key) });
  const { text, errorMessage, changeText } = useAmountText(amount, (typedAmount) =>
    actions.updateEdits((edits) => setLineAmount(plan, edits, line, typedAmount)),
  );

  const title = line.kind === 'setAside' ? t('paychecks.lines.toward', { name: line.name }) : getTitle(line);
  const subtitle = describeLine(line, { t, format });
  const isInvalid = Boolean(errorMessage);
  const visibleError = isFocused ? undefined : errorMessage;

  useEffect(() => (isInvalid ? actions.registerInvalidLine() : undefined), [isInvalid, actions]);

  return (
    <>
      <ListRow
        leading={<Icon icon={getLineIcon(line)} color="primaryText" />}
        title={title}
        subtitle={
          <>
            <TextSlot variant="footnote" color="textSecondary">
              {subtitle}
            </TextSlot>
            {isActive && !visibleError && <BalanceLineButton line={line} title={title} />}
          </>
        }
        trailing={
          <View style={styles.input}>
            <InlineAmountInput
              label={title}
              value={text}
              error={visibleError}
              accessibilityHint={visibleError ?? subtitle}
              autoFocus={hasAutoFocus}
              onChangeText={changeText}
              {...focusProps}
            />
          </View>
        }
      />
      {visibleError && (
        <View style={styles.error}>
          <FieldError message={visibleError} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding, and the digits align with the other amounts.
  input: { marginVertical: -5, marginRight: -spacing.sm },
  error: {
    paddingBottom: spacing.md,
    paddingLeft: spacing.cardPadding + size.icon + spacing.md,
    paddingRight: spacing.cardPadding,
  },
});
