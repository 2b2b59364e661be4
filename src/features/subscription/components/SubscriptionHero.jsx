import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import HeadlineCard from '../../../components/HeadlineCard';
import Logo from '../../../components/Logo';
import { spacing } from '../../../constants/theme';

function describeTier(t, tier, isTrial) {
  switch (tier) {
    case 'pro':
      return {
        badge: isTrial ? t('subscription.status.trial') : t('subscription.status.active'),
        title: t('subscription.productName'),
        message: t('subscription.tagline'),
      };
    case 'lapsed':
      return { title: t('subscription.lapse.title'), message: t('subscription.status.lapsedMessage') };
    default:
      return { title: t('subscription.status.freeTitle'), message: t('subscription.status.freeMessage') };
  }
}

export default function SubscriptionHero({ tier, isTrial }) {
  const { t } = useTranslation();
  const { badge, title, message } = describeTier(t, tier, isTrial);
  const logoRow = (
    <View style={styles.logoRow}>
      <Logo />
      {badge && <Badge tone="onHero" label={badge} />}
    </View>
  );

  return <HeadlineCard caption={logoRow} title={title} message={message} />;
}

const styles = StyleSheet.create({
  logoRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
});
