import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers, selectPartner } from '../../../store/selectors/members';
import PayScheduleRow from '../components/PayScheduleRow';
import PlanDetailsSection from '../components/PlanDetailsSection';
import PlanSummaryCard from '../components/PlanSummaryCard';

export default function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const members = usePlan(selectMembers);
  const partner = usePlan(selectPartner);

  return (
    <Screen header={<ScreenHeader title={t('account.members.title')} />}>
      <PlanSummaryCard />
      <PlanDetailsSection />
      <Section title={t('account.members.paySection')}>
        <RowGroup>
          {members.map((member) => (
            <PayScheduleRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('account.members.accessSection')}>
        <RowGroup>
          <ListRow
            hasChevron
            leading={<Icon icon={Smartphone} color="primaryText" />}
            title={t('household.unlockCode.title')}
            subtitle={t('account.members.unlockHint')}
            onPress={() => navigation.navigate('UnlockCode')}
          />
          {!partner && (
            <ListRow
              hasChevron
              leading={<Icon icon={HeartHandshake} color="primaryText" />}
              title={t('account.members.joinAnother')}
              subtitle={t('account.members.joinAnotherHint')}
              onPress={() => navigation.navigate('JoinPlan')}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
