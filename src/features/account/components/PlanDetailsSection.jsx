import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import Icon from '../../../components/Icon';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import {
  selectArePlanDetailsPending,
  selectIsCurrencyLocked,
  selectPlanDetails,
} from '../../../store/selectors/planDetails';

/** The current member's name and the plan's name and currency. Each editable row opens Plan Details. */
export default function PlanDetailsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, name, currency } = usePlan(selectPlanDetails);
  const isCurrencyLocked = usePlan(selectIsCurrencyLocked);
  const isPending = usePlan(selectArePlanDetailsPending);

  return (
    <Section title={t('account.members.detailsSection')} badge={isPending && <NotSyncedBadge />}>
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Icon icon={UserRound} color="primaryText" />}
          title={t('household.fields.displayName')}
          subtitle={displayName}
          onPress={() => navigation.navigate('PlanDetails', { focusedField: 'displayName' })}
        />
        <ListRow
          hasChevron
          leading={<Icon icon={PencilLine} color="primaryText" />}
          title={t('household.fields.planName')}
          subtitle={name}
          onPress={() => navigation.navigate('PlanDetails', { focusedField: 'name' })}
        />
        <ListRow
          hasChevron={!isCurrencyLocked}
          leading={<Icon icon={Coins} color="primaryText" />}
          title={t('household.fields.currency')}
          subtitle={isCurrencyLocked && t('account.members.currencyLocked')}
          trailing={currency}
          onPress={isCurrencyLocked ? undefined : () => navigation.navigate('PlanDetails')}
        />
      </RowGroup>
    </Section>
  );
}
