import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import HeadlineCard from '../../../components/HeadlineCard';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import InvitePartnerButton from '../../../components/members/InvitePartnerButton';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import LapseBanner from '../../../components/pro/LapseBanner';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectPartner } from '../../../store/selectors/members';
import {
  selectQuestions,
  selectQuestionsAwaitingUser,
  selectUnreadQuestions,
} from '../../../store/selectors/questions';
import QuestionRow from '../components/QuestionRow';

const SECTION_TITLE_KEYS = {
  yourTurn: 'questions.list.yourTurn',
  waiting: 'questions.list.waiting',
  revealed: 'questions.list.revealed',
};

export default function QuestionsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPro = usePlan(selectIsPro);
  const partner = usePlan(selectPartner);
  const questions = usePlan(selectQuestions);
  const openCount = usePlan(selectQuestionsAwaitingUser).length;
  const hasUnreadQuestions = usePlan(selectUnreadQuestions).length > 0;

  const sections = Object.entries(SECTION_TITLE_KEYS)
    .map(([key, titleKey]) => ({
      key,
      title: t(titleKey),
      data: questions.filter(({ status }) => status === key),
    }))
    .filter((section) => section.data.length > 0);
  const hasQuestions = sections.length > 0;

  const header = <ScreenHeader title={t('questions.title')} />;
  const intro = {
    illustration: 'conversation',
    title: t('questions.intro.title'),
    message: t('questions.intro.message'),
  };
  const askButton = isPro && (
    <Button
      icon={Plus}
      label={t('questions.list.ask')}
      onPress={() => navigation.navigate('QuestionComposer')}
    />
  );

  function getHeadline() {
    if (!partner) return t('questions.list.endedTitle');
    if (openCount > 0) return t('questions.list.toAnswer', { count: openCount });
    return hasUnreadQuestions ? t('questions.list.unread') : t('questions.list.allAnswered');
  }

  return (
    <CoupleFeatureGuard feature="questions" header={header} intro={intro} hasHistory={hasQuestions}>
      <ListScreen
        header={header}
        footer={partner ? askButton : <InvitePartnerButton />}
        sections={sections}
        renderRow={(question) => <QuestionRow question={question} />}
        ListHeaderComponent={
          <>
            <LapseBanner feature="questions" />
            {hasQuestions && (
              <HeadlineCard
                caption={intro.title}
                title={getHeadline()}
                message={partner ? t('questions.list.rule') : t('questions.list.endedMessage')}
              />
            )}
          </>
        }
        ListEmptyComponent={<EmptyState {...intro} />}
      />
    </CoupleFeatureGuard>
  );
}
