import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Section from '../../../components/layout/Section';
import CommitmentRow from '../../../components/ledger/CommitmentRow';
import ConfirmSeveralButton from '../../../components/ledger/ConfirmSeveralButton';
import ObligationRow from '../../../components/ledger/ObligationRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import RescueSection from './RescueSection';
import SettledRow from './SettledRow';

function OpenLineGroup({ lines }) {
  return (
    <RowGroup variant="dashed">
      {lines.map((line) => (
        <CommitmentRow key={line.id} commitment={line.commitment} line={line} />
      ))}
    </RowGroup>
  );
}

function SettledLineRow({ line }) {
  const navigation = useNavigation();
  const { getTitle } = useCommitmentText();
  const latestEntry = line.entries.at(-1);
  // After "Skip the rest", the amount is that of the payments, which the other member may have made.
  const latestPayment = line.entries.findLast((entry) => entry.kind === 'payment');

  return (
    <SettledRow
      entries={line.entries.filter((entry) => entry === latestPayment || entry === latestEntry)}
      title={getTitle(line)}
      status={line.status}
      amount={line.status === 'skipped' ? line.skippedAmount : line.actual}
      isPending={line.isPending}
      hasConflict={line.commitment.conflicts.length > 0}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: latestEntry.id })}
    />
  );
}

/** The sections of lines of a result of `selectPaydayPromise`. An empty section is omitted. */
export default function PromiseLines({ paycheck }) {
  const { t } = useTranslation();
  const { openLines, setAsideLines, settledLines, notDueObligations } = paycheck;

  return (
    <>
      {openLines.length > 0 && (
        <Section title={t('payments.promise.openTitle')} trailing={t('payments.promise.openHint')}>
          <OpenLineGroup lines={openLines} />
          {openLines.length > 1 && <ConfirmSeveralButton paycheckId={paycheck.id} />}
        </Section>
      )}
      <RescueSection paycheck={paycheck} />
      {setAsideLines.length > 0 && (
        <Section title={t('payments.promise.setAsideTitle')}>
          <OpenLineGroup lines={setAsideLines} />
          <AppText variant="footnote" color="textSecondary">
            {t('payments.promise.setAsideNote')}
          </AppText>
        </Section>
      )}
      {settledLines.length > 0 && (
        <Section title={t('payments.promise.settledTitle')}>
          <RowGroup>
            {settledLines.map((line) => (
              <SettledLineRow key={line.id} line={line} />
            ))}
          </RowGroup>
        </Section>
      )}
      {notDueObligations.length > 0 && (
        <Section title={t('payments.obligation.notDue')}>
          <RowGroup>
            {notDueObligations.map((obligation) => (
              <ObligationRow key={obligation.id} obligation={obligation} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
