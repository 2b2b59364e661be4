import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ManageSubscriptionRow from '../../../components/pro/ManageSubscriptionRow';
import { useSession } from '../../../hooks/useSession';

const DEVICE_STORE = Platform.OS === 'android' ? 'googlePlay' : 'appStore';

/**
 * The store that may be billing the user, or `null` if no member has subscribed. A household names only one
 * subscription, and a user without a household may still have one.
 */
function selectBillingStore({ user, household }) {
  if (!household) return DEVICE_STORE;
  if (!household.subscription) return null;
  return household.subscription.subscriberId === user.id ? household.subscription.store : DEVICE_STORE;
}

/** Offers the free export and the store's subscription page to someone who is about to leave. */
export default function PreparationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = useSession((state) => state.stage);
  const billingStore = useSession(selectBillingStore);
  const isLocked = stage === 'locked';

  function openExport() {
    if (isLocked) navigation.popTo('Unlock');
    else navigation.navigate('CsvExport', { isFree: true });
  }

  return (
    <Section title={t('account.preparation.title')}>
      <RowGroup>
        {stage !== 'noHousehold' && (
          <ListRow
            hasChevron
            leading={<IconTile icon={Download} />}
            title={t('account.preparation.export')}
            subtitle={isLocked ? t('account.preparation.exportLocked') : t('account.preparation.exportHint')}
            onPress={openExport}
          />
        )}
        {billingStore && <ManageSubscriptionRow store={billingStore} />}
      </RowGroup>
    </Section>
  );
}
