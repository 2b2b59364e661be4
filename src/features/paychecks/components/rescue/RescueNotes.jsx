import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MemberDot from '../../../../components/members/MemberDot';
import TextSlot from '../../../../components/TextSlot';
import { spacing } from '../../../../constants/theme';
import { getLocalDate } from '../../../../domain/localTime';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { selectPartner } from '../../../../store/selectors/members';
import { selectPaycheckOverride } from '../../../../store/selectors/paychecks';
import { usePlanner } from '../../hooks/usePlanner';

/** Who last overrode this paycheck's order, and what follows from an override and from a shortfall. */
export default function RescueNotes({ isCoveredByExpectedPay }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { paycheckId, protectedLines } = usePlanner().plan;
  const override = usePlan((state) => selectPaycheckOverride(state, paycheckId));
  const partner = usePlan(selectPartner);
  const sentences = [
    partner &&
      protectedLines.length > 1 &&
      t('paychecks.rescue.orderNote', { name: getMemberName(partner.id) }),
    !isCoveredByExpectedPay && t('paychecks.rescue.meetingNote'),
  ];

  return (
    <View style={styles.notes}>
      {override && (
        <MemberDot
          memberId={override.createdBy}
          label={t('paychecks.rescue.overrideLog', {
            name: getMemberName(override.createdBy),
            date: formatDate(getLocalDate(override.createdAt)),
          })}
        />
      )}
      <TextSlot variant="footnote" color="textSecondary" align="center">
        {sentences.filter(Boolean).join('\n')}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'center', gap: spacing.sm },
});
