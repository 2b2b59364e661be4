import AnswerEditorScreen from './screens/AnswerEditorScreen';
import QuestionComposerScreen from './screens/QuestionComposerScreen';
import QuestionScreen from './screens/QuestionScreen';
import QuestionsScreen from './screens/QuestionsScreen';

export const questionsRoutes = [
  { name: 'Questions', component: QuestionsScreen },
  { name: 'Question', component: QuestionScreen },
  { name: 'QuestionComposer', component: QuestionComposerScreen, presentation: 'flow' },
  { name: 'AnswerEditor', component: AnswerEditorScreen, presentation: 'sheet' },
];
