import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Banner from '../../../components/feedback/Banner';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { selectAgreementSummaries } from '../../../store/selectors/agreements';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectPartner } from '../../../store/selectors/members';
import { selectQuestionsAwaitingUser, selectUnreadQuestions } from '../../../store/selectors/questions';
import FeatureRow from './FeatureRow';

export default function CoupleFeatures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePlan(selectPartner);
  const isPro = usePlan(selectIsPro);
  const reviewCount = usePlan(selectAgreementSummaries).filter((summary) => summary.needsReview).length;
  const questionCount = usePlan(selectQuestionsAwaitingUser).length;
  const unreadCount = usePlan(selectUnreadQuestions).length;

  function renderQuestionsBadge() {
    if (isPro && questionCount > 0) return <Badge label={t('together.features.yourTurn')} />;
    return unreadCount > 0 && <Badge label={t('together.features.toRead', { count: unreadCount })} />;
  }

  return (
    <Section title={t('together.features.title')}>
      {!partner && (
        <Banner
          icon={UserPlus}
          title={t('together.features.inviteTitle')}
          message={t('together.features.inviteMessage')}
          onPress={() => navigation.navigate('InvitePartner')}
        />
      )}
      <RowGroup>
        <FeatureRow
          feature="agreements"
          routeName="Agreements"
          icon={Handshake}
          title={t('together.features.agreements')}
          hint={t('together.features.agreementsHint')}
          badge={
            isPro &&
            reviewCount > 0 && (
              <Badge tone="warning" label={t('together.features.toReview', { count: reviewCount })} />
            )
          }
        />
        <FeatureRow
          feature="questions"
          routeName="Questions"
          icon={MessagesSquare}
          title={t('together.features.questions')}
          hint={t('together.features.questionsHint')}
          badge={renderQuestionsBadge()}
        />
        <FeatureRow
          feature="partnerBalance"
          routeName="PartnerBalance"
          icon={Scale}
          title={t('together.features.balance')}
          hint={t('together.features.balanceHint')}
        />
      </RowGroup>
    </Section>
  );
}
