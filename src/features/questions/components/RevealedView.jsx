import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { motion } from '../../../constants/theme';
import { getLocalDate } from '../../../domain/localTime';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useQuestionText } from '../../../hooks/useQuestionText';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectPartner } from '../../../store/selectors/members';
import { useAnswerTexts } from '../hooks/useAnswerTexts';
import { useMarkRead } from '../hooks/useMarkRead';
import AnswerBubble from './AnswerBubble';
import AnswerText from './AnswerText';
import QuestionHeading from './QuestionHeading';

/** Both answers, which appear at the same moment. `isLive`: the reveal happened while the screen was open. */
export default function RevealedView({ question, isLive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getQuestionText = useQuestionText();
  const isPro = usePlan(selectIsPro);
  const partner = usePlan(selectPartner);
  const { textsByMemberId, error, retryFetch } = useAnswerTexts(question);
  const areAnswersShown = textsByMemberId !== null;
  const hasJustRevealed = isLive && areAnswersShown;

  useMarkRead(question, areAnswersShown);
  useAnnouncement(hasJustRevealed ? t('questions.reveal.announcement') : null);
  useEffect(() => {
    if (hasJustRevealed) playSuccessHaptic();
  }, [hasJustRevealed]);

  function openNextMoveEditor() {
    const text = t('questions.reveal.nextMoveText', { question: getQuestionText(question) });
    navigation.navigate('NextMoveEditor', { text });
  }

  const date = formatDate(getLocalDate(question.revealedAt));
  const badge = (
    <Animated.View entering={ZoomIn.duration(motion.durationMs.transition)}>
      <Badge icon={LockOpen} label={t('questions.reveal.badge', { date })} />
    </Animated.View>
  );
  const footer = (
    <>
      <Button label={t('questions.reveal.addNextMove')} onPress={openNextMoveEditor} />
      {isPro && partner && (
        <Button
          variant="text"
          label={t('questions.reveal.askAnother')}
          onPress={() => navigation.replace('QuestionComposer')}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('questions.detailTitle')} />} footer={footer}>
      <QuestionHeading question={question} badge={badge} />
      <ErrorBanner error={error} title={t('questions.answer.loadFailed')} onRetry={retryFetch} />
      {!error &&
        question.memberIds.map((memberId) => (
          <AnswerBubble key={memberId} question={question} memberId={memberId}>
            <AnswerText text={textsByMemberId?.[memberId]} />
          </AnswerBubble>
        ))}
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('questions.reveal.note')}
      </AppText>
    </Screen>
  );
}
