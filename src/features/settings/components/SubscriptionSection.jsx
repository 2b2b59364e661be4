import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { useRestorePurchase } from '../../../hooks/useRestorePurchase';
import { useTheme } from '../../../hooks/useTheme';
import { selectTier } from '../../../store/selectors/entitlement';
import SettingsRow from './SettingsRow';

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tier = usePlan(selectTier);
  const { restorePurchase, isRestoring } = useRestorePurchase();

  return (
    <Section title={t('settings.subscription.title')}>
      <RowGroup>
        <SettingsRow
          hasChevron
          icon={Sparkles}
          title={t('settings.subscription.pro')}
          trailing={t(`settings.subscription.tiers.${tier}`)}
          onPress={() => navigation.navigate(tier === 'free' ? 'Paywall' : 'Subscription')}
        />
        <SettingsRow
          icon={RotateCcw}
          title={t('settings.subscription.restore')}
          trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.primaryText} />}
          aria-busy={isRestoring}
          onPress={restorePurchase}
        />
      </RowGroup>
    </Section>
  );
}
