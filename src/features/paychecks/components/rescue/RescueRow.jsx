import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import DragHandle from '../../../../components/lists/DragHandle';
import ListRow from '../../../../components/lists/ListRow';
import MemberDot from '../../../../components/members/MemberDot';
import { fontScaleLimit, radius, spacing } from '../../../../constants/theme';
import { moveRescueLine } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { useReorderActions } from '../../../../hooks/useReorderActions';
import { useTheme } from '../../../../hooks/useTheme';
import { usePlanner } from '../../hooks/usePlanner';
import { describeLine } from '../../lineText';
import RescueCoverage from './RescueCoverage';

const POSITION_SIZE = 26;

/** One item of `summarizeRescue`. Screen readers move it through its accessibility actions. */
export default function RescueRow({ item, index, itemCount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const getMemberName = useMemberName();
  const { plan, actions } = usePlanner();
  const { expectedPayday } = item;

  const reorderProps = useReorderActions({
    name: item.name,
    index,
    itemCount,
    onMove: (toIndex) => actions.updateEdits((edits) => moveRescueLine(plan, edits, item, toIndex)),
  });

  return (
    <>
      <View>
        <ListRow
          leading={
            <View style={[styles.position, { backgroundColor: colors.surfaceMuted }]}>
              <AppText
                variant="footnoteStrong"
                color="textSecondary"
                maxFontSizeMultiplier={fontScaleLimit.regular}
              >
                {index + 1}
              </AppText>
            </View>
          }
          title={item.name}
          subtitle={describeLine(item, { t, format })}
          trailing={<RescueCoverage item={item} />}
          style={itemCount > 1 && styles.handleClearance}
          {...reorderProps}
          onPress={() => actions.openEssentialSheet(item.key)}
        />
        {itemCount > 1 && (
          <View testID={`drag-handle-${item.targetId}`} style={styles.handleSlot}>
            <DragHandle />
          </View>
        )}
      </View>
      {expectedPayday && (
        <View style={styles.expectedPay}>
          <MemberDot
            memberId={expectedPayday.earnerId}
            label={t('paychecks.rescue.payExpected', {
              name: getMemberName(expectedPayday.earnerId),
              date: format.formatDate(expectedPayday.date),
            })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: {
    minWidth: POSITION_SIZE,
    minHeight: POSITION_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  expectedPay: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.cardPadding + POSITION_SIZE + spacing.md,
    paddingRight: spacing.cardPadding,
    paddingBottom: spacing.md,
  },
  // The handle lies over the row's end and outside its button, so that a drag is never also a press.
  handleSlot: { position: 'absolute', top: 0, bottom: 0, right: 0 },
  handleClearance: { paddingRight: spacing.cardPadding + spacing.xxl },
});
