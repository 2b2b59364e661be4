import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import MemberDot from '../../../../components/MemberDot';
import { radius, size, spacing } from '../../../../constants/theme';
import { moveRescueLine } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { useTheme } from '../../../../hooks/useTheme';
import { usePlanner } from '../../hooks/usePlanner';
import { describeEssential } from '../../lineText';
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

  const moveActions = [
    index > 0 && { name: 'moveUp', label: t('paychecks.rescue.moveUp') },
    index < itemCount - 1 && { name: 'moveDown', label: t('paychecks.rescue.moveDown') },
  ].filter(Boolean);

  function moveItem({ nativeEvent }) {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    actions.updateEdits((edits) => moveRescueLine(plan, edits, item, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('paychecks.rescue.moved', { name: item.name, position: toIndex + 1, total: itemCount }),
    );
  }

  return (
    <>
      <View>
        <ListRow
          leading={
            <View style={[styles.position, { backgroundColor: colors.surfaceMuted }]}>
              <AppText variant="footnoteStrong" color="textSecondary">
                {index + 1}
              </AppText>
            </View>
          }
          title={item.name}
          subtitle={describeEssential(item, { t, format })}
          trailing={<RescueCoverage item={item} style={itemCount > 1 && styles.handleClearance} />}
          accessibilityActions={moveActions}
          onAccessibilityAction={moveItem}
          onPress={() => actions.openEssentialSheet(item.key)}
        />
        {itemCount > 1 && (
          <View testID={`drag-handle-${item.targetId}`} style={styles.handleSlot}>
            <Sortable.Handle style={styles.handle}>
              <Icon icon={GripVertical} color="textSecondary" strokeWidth={2.5} />
            </Sortable.Handle>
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
  handle: { width: size.minTouchTarget, flex: 1, alignItems: 'center', justifyContent: 'center' },
  handleClearance: { paddingRight: spacing.xxl },
});
