import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/layout/Screen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildProposalChanges } from '../../../domain/agreements/agreementChanges';
import { buildShares } from '../../../domain/agreements/shares';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { useSaveProposal } from '../../../hooks/useSaveProposal';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectMembers } from '../../../store/selectors/members';
import { buildProposalSchema, getFirstShare, getProposalDefaults } from '../proposalForm';
import DebtHeading from './DebtHeading';
import ReviewDateField from './ReviewDateField';
import SplitFields from './SplitFields';

/** The form for a first proposal, a change or a counter-proposal. It requires two members. */
export default function ProposalEditor({ summary, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { runProAction } = useProAccess();
  const { today, createId } = useChangeOptions();
  const members = usePlan(selectMembers);
  const { debt } = summary;

  const form = useSchemaForm(
    (fields, values) => buildProposalSchema(fields, values, { t, today, format }),
    getProposalDefaults(summary, { members, today, format }),
  );
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);
  const saveProposal = useSaveProposal(() => {
    skipPrompt();
    navigation.goBack();
  });

  function submitProposal(values) {
    const shares = buildShares(members, getFirstShare(form.getValues(), format));
    return saveProposal.run(
      buildProposalChanges({ ...values, debtId: debt.id, shares }, { today, createId }),
    );
  }

  const footer = (
    <>
      <ErrorBanner error={saveProposal.error} />
      <Button
        label={t('agreements.editor.submit')}
        disabled={debt.archived || debt.isPaidOff}
        isLoading={saveProposal.isRunning}
        onPress={() => runProAction('agreements', form.handleSubmit(submitProposal))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DebtHeading debt={debt} />
      <MemberField
        control={form.control}
        name="borrowerId"
        label={t('agreements.editor.owner')}
        sharedLabel={t('common.members.joint')}
      />
      <SplitFields form={form} minimum={debt.minimum} />
      <ReviewDateField control={form.control} />
      <TextField
        control={form.control}
        name="note"
        label={t('agreements.editor.note')}
        placeholder={t('agreements.editor.notePlaceholder')}
      />
      <ConfirmSheet {...promptProps} />
    </Screen>
  );
}
