import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import LapseBanner from '../../../components/pro/LapseBanner';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectUserId } from '../../../store/selectors/members';
import { useAnswerTexts } from '../hooks/useAnswerTexts';
import AnswerBubble from './AnswerBubble';
import AnswerNotice from './AnswerNotice';
import AnswerText from './AnswerText';
import OpenQuestionHeader from './OpenQuestionHeader';
import QuestionHeading from './QuestionHeading';

/** The user has answered. The partner has not, or the user's answer has yet to reach the server. */
export default function WaitingView({ question }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const userId = usePlan(selectUserId);
  const isPro = usePlan(selectIsPro);
  const { textsByMemberId, error, retryFetch } = useAnswerTexts(question);
  const { partnerId, hasPartnerAnswered } = question;
  const text = textsByMemberId?.[userId];

  const badge = (
    <Badge icon={Lock} label={t('questions.list.waitingFor', { name: getMemberName(partnerId) })} />
  );
  const canChange = isPro && !hasPartnerAnswered;
  const footer = canChange && (
    <Button
      variant="secondary"
      label={t('questions.waiting.change')}
      disabled={!text}
      onPress={() => navigation.navigate('AnswerEditor', { questionId: question.id, text })}
    />
  );

  return (
    <Screen header={<OpenQuestionHeader question={question} />} footer={footer}>
      <LapseBanner feature="questions" />
      <QuestionHeading question={question} badge={badge} />
      <ErrorBanner error={error} title={t('questions.answer.loadFailed')} onRetry={retryFetch} />
      {!error && (
        <AnswerBubble question={question} memberId={userId}>
          <AnswerText text={text} />
        </AnswerBubble>
      )}
      <AnswerBubble question={question} memberId={partnerId}>
        {hasPartnerAnswered ? (
          <AnswerNotice icon={Lock} message={t('questions.waiting.unsent')} />
        ) : (
          <AnswerNotice icon={Hourglass} message={t('questions.waiting.notYet')} />
        )}
      </AnswerBubble>
      {canChange && (
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('questions.waiting.note')}
        </AppText>
      )}
    </Screen>
  );
}
