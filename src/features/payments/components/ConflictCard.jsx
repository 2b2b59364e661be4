import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import OptionSheet from '../../../components/form/OptionSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Avatar from '../../../components/members/Avatar';
import { spacing } from '../../../constants/theme';
import {
  buildBothPaidChanges,
  buildKeepVersionChanges,
  buildSamePaymentChanges,
} from '../../../domain/payments/revisionChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePayerName } from '../../../hooks/usePayerName';
import { usePaymentActions } from '../hooks/usePaymentActions';

function VersionRow({ version, authorId, isCounted, children }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const getPayerName = usePayerName();
  const hasOtherPayer = version.paidBy !== null && version.paidBy !== authorId;
  const details = [
    formatRelativeDate(version.date),
    hasOtherPayer && t('payments.conflict.paidBy', { name: getPayerName(version.paidBy) }),
    version.note && t('payments.conflict.note', { note: version.note }),
  ];

  return (
    <ListRow
      leading={<Avatar memberId={authorId} />}
      title={getPayerName(authorId)}
      subtitle={version.isUndone ? t('payments.detail.undone') : details.filter(Boolean).join('\n')}
      trailing={
        <>
          {!version.isUndone && version.amount > 0 && <Amount amount={version.amount} />}
          <AppText variant="caption" color={isCounted ? 'success' : 'textSecondary'} align="right">
            {isCounted ? t('payments.conflict.counted') : t('payments.conflict.notCounted')}
          </AppText>
        </>
      }
    >
      {children}
    </ListRow>
  );
}

function PaymentConflict({ conflict, onResolve }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const getMemberName = useMemberName();
  const changeOptions = useChangeOptions();
  const [isChoosingAmount, setIsChoosingAmount] = useState(false);
  const { counted, other } = conflict;

  const resolveAsSame = (amount) => onResolve(buildSamePaymentChanges(conflict, { amount }, changeOptions));

  function chooseSamePayment() {
    if (counted.amount === other.amount) resolveAsSame(counted.amount);
    else setIsChoosingAmount(true);
  }

  return (
    <>
      <Banner
        tone="warning"
        title={t('payments.conflict.paymentTitle')}
        message={t('ledger.conflict.paymentQuestion')}
      />
      <RowGroup variant="plain">
        <VersionRow version={counted} authorId={counted.createdBy} isCounted />
        <VersionRow version={other} authorId={other.createdBy} />
      </RowGroup>
      <ButtonRow>
        <Button label={t('payments.conflict.samePayment')} onPress={chooseSamePayment} />
        <Button
          label={t('payments.conflict.bothPaid')}
          variant="secondary"
          onPress={() => onResolve(buildBothPaidChanges(conflict, changeOptions))}
        />
      </ButtonRow>
      <OptionSheet
        isVisible={isChoosingAmount}
        title={t('payments.conflict.whichAmount')}
        options={[counted, other].map(({ amount, createdBy }) => ({
          value: amount,
          label: formatAmount(amount),
          hint: t('payments.conflict.versionOf', { name: getMemberName(createdBy) }),
          leading: <Avatar memberId={createdBy} />,
        }))}
        onChange={resolveAsSame}
        onClose={() => setIsChoosingAmount(false)}
      />
    </>
  );
}

function RevisionConflict({ conflict, onResolve }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const changeOptions = useChangeOptions();

  return (
    <>
      <Banner
        tone="warning"
        title={t('payments.conflict.revisionTitle')}
        message={t('ledger.conflict.revisionQuestion')}
      />
      <RowGroup variant="plain" style={styles.revisions}>
        {[conflict.counted, conflict.other].map((version) => (
          <VersionRow
            key={version.id}
            version={version}
            authorId={version.updatedBy}
            isCounted={version === conflict.counted}
          >
            <Button
              label={t('payments.conflict.keepVersion', { name: getMemberName(version.updatedBy) })}
              variant="secondary"
              size="small"
              onPress={() => onResolve(buildKeepVersionChanges(conflict, version, changeOptions))}
            />
          </VersionRow>
        ))}
      </RowGroup>
    </>
  );
}

/** Shows both sides of `conflict` and resolves it. */
export default function ConflictCard({ conflict }) {
  const { t } = useTranslation();
  const { saveWithToast } = usePaymentActions();
  const resolve = useAsyncAction((changes) => saveWithToast(changes, t('payments.toasts.resolved')));
  const Content = conflict.type === 'payment' ? PaymentConflict : RevisionConflict;

  return (
    <Card style={styles.card}>
      <Content conflict={conflict} onResolve={resolve.run} />
      <ErrorBanner error={resolve.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // A row with a button has its own vertical padding.
  revisions: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
});
