import { useState } from 'react';

import { usePlan } from '../../../hooks/usePlan';
import { selectQuestion } from '../../../store/selectors/questions';
import ClosedView from '../components/ClosedView';
import RevealedView from '../components/RevealedView';
import WaitingView from '../components/WaitingView';
import YourTurnView from '../components/YourTurnView';

function QuestionContent({ question }) {
  const [initialStatus] = useState(question.status);

  if (!question.hasUserAnswered) return <YourTurnView question={question} />;
  if (question.status === 'waiting') return <WaitingView question={question} />;
  if (question.status === 'revealed') {
    return <RevealedView question={question} isLive={initialStatus !== 'revealed'} />;
  }
  return <ClosedView />;
}

export default function QuestionScreen({ route }) {
  const question = usePlan((state) => selectQuestion(state, route.params.questionId));
  // The key keeps one question's answers from showing under another when the route's params change.
  return question ? <QuestionContent key={question.id} question={question} /> : <ClosedView />;
}
