import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ProBadge from '../../../components/ProBadge';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectAgreementSummaries } from '../../../store/selectors/agreements';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectPartner } from '../../../store/selectors/members';
import { selectQuestionsAwaitingUser } from '../../../store/selectors/questions';

function FeatureRow({ feature, routeName, icon, badge, ...rowProps }) {
  const navigation = useNavigation();
  const { isFeatureLocked, openProRoute } = useProAccess();
  const partner = usePlan(selectPartner);

  // Without a partner, the feature's own screen explains it and offers the invite instead of the Paywall.
  function openFeature() {
    if (partner) openProRoute(feature, routeName);
    else navigation.navigate(routeName);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={isFeatureLocked(feature) ? <ProBadge /> : badge}
      hasChevron
      onPress={openFeature}
      {...rowProps}
    />
  );
}

function needsReview({ isAwaitingUser, isStale, isNewDebt, proposal }) {
  return proposal ? isAwaitingUser : isStale || isNewDebt;
}

export default function CoupleFeatures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePlan(selectPartner);
  const isPro = usePlan(selectIsPro);
  const reviewCount = usePlan(selectAgreementSummaries).filter(needsReview).length;
  const questionCount = usePlan(selectQuestionsAwaitingUser).length;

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
          subtitle={t('together.features.agreementsHint')}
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
          subtitle={t('together.features.questionsHint')}
          badge={isPro && questionCount > 0 && <Badge label={t('together.features.yourTurn')} />}
        />
        <FeatureRow
          feature="partnerBalance"
          routeName="PartnerBalance"
          icon={Scale}
          title={t('together.features.balance')}
          subtitle={t('together.features.balanceHint')}
        />
      </RowGroup>
    </Section>
  );
}
