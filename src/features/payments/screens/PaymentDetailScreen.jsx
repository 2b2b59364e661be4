import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Section from '../../../components/layout/Section';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { selectEntryCommitment } from '../../../store/selectors/paymentOptions';
import { selectPaymentDetail } from '../../../store/selectors/payments';
import ConflictCard from '../components/ConflictCard';
import EntryRows from '../components/EntryRows';
import PaymentFacts from '../components/PaymentFacts';
import PaymentHero from '../components/PaymentHero';
import PaymentHistory from '../components/PaymentHistory';
import UndoButton from '../components/UndoButton';
import { getEntryNounKey } from '../paymentWording';

/** One payment, skip or withdrawal, `paymentId`, with its conflicts and corrections. */
export default function PaymentDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { paymentId } = route.params;
  const entry = usePlan((state) => selectPaymentDetail(state, paymentId));
  const commitment = usePlan((state) => entry && selectEntryCommitment(state, entry));
  if (!commitment) return <MissingTargetScreen />;

  const lines = commitment.lines.filter((line) => entry.assignmentIds.includes(line.id));
  const otherEntries = commitment.entries.filter(({ id }) => id !== paymentId);
  const canRevise = entry.isEditable && entry.conflicts.length === 0;
  const header = (
    <ScreenHeader title={t(getEntryNounKey(entry, commitment.target))} trailing={<HideAmountsButton />} />
  );
  const footer = canRevise && (
    <>
      <Button
        label={t('common.actions.edit')}
        icon={Pencil}
        onPress={() => navigation.navigate('PaymentEditor', { paymentId })}
      />
      <UndoButton entry={entry} name={commitment.name} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PaymentHero entry={entry} commitment={commitment} lines={lines} />
      {entry.conflicts.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
      <PaymentFacts entry={entry} lines={lines} />
      {otherEntries.length > 0 && (
        <Section title={t('payments.detail.otherEntries')}>
          <RowGroup>
            <EntryRows
              commitment={commitment}
              entries={otherEntries}
              onOpen={(otherId) => navigation.replace('PaymentDetail', { paymentId: otherId })}
            />
          </RowGroup>
        </Section>
      )}
      <PaymentHistory entry={entry} />
      {canRevise && (
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('payments.detail.editable')}
        </AppText>
      )}
      {!entry.isEditable && !entry.isUndone && (
        <Banner tone="neutral" icon={Lock} message={t('payments.detail.locked')} />
      )}
    </Screen>
  );
}
