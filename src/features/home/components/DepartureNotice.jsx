import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import { buildAcknowledgeDepartureChanges } from '../../../domain/home/departures';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { selectFormerMemberIds, selectHasNewDeparture } from '../../../store/selectors/home';
import { selectUserId } from '../../../store/selectors/members';

/** Tells the remaining member that their partner has left, until they follow its link. */
export default function DepartureNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNewDeparture = usePlan(selectHasNewDeparture);
  const formerMemberIds = usePlan(selectFormerMemberIds);
  const userId = usePlan(selectUserId);
  const saveChanges = usePlan((state) => state.saveChanges);

  const acknowledgeAction = useAsyncAction(async () => {
    await saveChanges(buildAcknowledgeDepartureChanges(userId, formerMemberIds));
    navigation.navigate('Upcoming');
  });
  if (!hasNewDeparture) return null;

  return (
    <>
      <Banner
        tone="neutral"
        icon={User}
        title={t('home.departure.title')}
        message={t('home.departure.message')}
        action={{
          label: t('home.nextDue.lookAhead'),
          isLoading: acknowledgeAction.isRunning,
          onPress: () => acknowledgeAction.run(),
        }}
      />
      <ErrorBanner error={acknowledgeAction.error} />
    </>
  );
}
