import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import MemberDot from '../../../components/members/MemberDot';
import { PAID_BY_BOTH } from '../../../domain/payments/paymentIndex';
import { useFormat } from '../../../hooks/useFormat';
import { usePayerName } from '../../../hooks/usePayerName';

/** Who paid `entry` and when, or who skipped it and why. */
export default function EntryCaption({ entry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getPayerName = usePayerName();
  const memberId = entry.paidBy ?? entry.createdBy;
  const name = getPayerName(memberId);

  const caption = (
    <AppText variant="footnote" color="textSecondary" maxLineCount={2} style={styles.caption}>
      {entry.kind === 'skip' && entry.note
        ? t('payments.skip.memberReason', { name, reason: entry.note })
        : t('targets.history.memberAndDate', { name, date: formatDate(entry.date) })}
    </AppText>
  );
  return memberId === PAID_BY_BOTH ? caption : <MemberDot memberId={memberId} label={caption} />;
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
