import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/layout/Screen';
import LapseBanner from '../../../components/pro/LapseBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { useAnswerForm } from '../hooks/useAnswerForm';
import AnswerBubble from './AnswerBubble';
import AnswerNotice from './AnswerNotice';
import ClosedView from './ClosedView';
import OpenQuestionHeader from './OpenQuestionHeader';
import QuestionHeading from './QuestionHeading';

/** A question that the user has not answered. Typed text stays on screen if it closes or Pro lapses. */
export default function YourTurnView({ question }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const isPro = usePlan(selectIsPro);
  const saveChanges = usePlan((state) => state.saveChanges);
  const form = useAnswerForm(question, { commitChanges: saveChanges });
  const { partnerId, hasPartnerAnswered } = question;
  const isClosed = question.status !== 'yourTurn';
  if (isClosed && !form.isDirty) return <ClosedView />;

  const hint = hasPartnerAnswered
    ? t('questions.answer.revealsBoth')
    : t('questions.answer.hiddenUntilPartner', { name: getMemberName(partnerId) });
  const footer = isPro && !isClosed && (
    <>
      <ErrorBanner error={form.error} />
      <Button
        label={hasPartnerAnswered ? t('questions.answer.saveAndReveal') : t('questions.answer.save')}
        isLoading={form.isSaving}
        onPress={form.submitAnswer}
      />
    </>
  );

  return (
    <Screen header={<OpenQuestionHeader question={question} onWithdrawn={form.skipPrompt} />} footer={footer}>
      <LapseBanner feature="questions" />
      {isClosed && (
        <Banner isAnnounced title={t('questions.closed.title')} message={t('questions.closed.message')} />
      )}
      <QuestionHeading
        question={question}
        badge={!isClosed && <Badge icon={PencilLine} label={t('questions.list.yourTurn')} />}
      />
      {hasPartnerAnswered && !isClosed && (
        <AnswerBubble question={question} memberId={partnerId}>
          <AnswerNotice icon={Lock} message={t('questions.answer.sealed')} />
        </AnswerBubble>
      )}
      {(isPro || form.isDirty) && (
        <TextField {...form.fieldProps} placeholder={t('questions.answer.placeholder')} hint={hint} />
      )}
      <ConfirmSheet {...form.promptProps} />
    </Screen>
  );
}
