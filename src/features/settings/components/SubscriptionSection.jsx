import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import RestorePurchaseRow from '../../../components/pro/RestorePurchaseRow';
import { usePlan } from '../../../hooks/usePlan';
import { selectTier } from '../../../store/selectors/entitlement';
import SettingsRow from './SettingsRow';

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = usePlan(selectTier);

  return (
    <Section title={t('settings.subscription.title')}>
      <RowGroup>
        <SettingsRow
          hasChevron
          icon={Sparkles}
          title={t('subscription.productName')}
          trailing={t(`settings.subscription.tiers.${tier}`)}
          onPress={() => navigation.navigate(tier === 'free' ? 'Paywall' : 'Subscription')}
        />
        <RestorePurchaseRow leading={<Icon icon={RotateCcw} color="primaryText" />} />
      </RowGroup>
    </Section>
  );
}
