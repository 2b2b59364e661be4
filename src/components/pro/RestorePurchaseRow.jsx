import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { useTheme } from '../../hooks/useTheme';
import ListRow from '../lists/ListRow';

/** Restores the store account's subscription. `leading` is the row's icon, in the style of its group. */
export default function RestorePurchaseRow({ leading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const title = t('subscription.restore.action');

  // Without `aria-label`, Android reads a view with `aria-busy` as only "busy".
  return (
    <ListRow
      aria-label={title}
      aria-busy={isRestoring}
      leading={leading}
      title={title}
      trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      onPress={restorePurchase}
    />
  );
}
