import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useServices } from '../../../hooks/useServices';

/** Explains why notifications are not delivered and offers the fix. Renders nothing while they are. */
export default function NotificationStatusBanner() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { isInAppOnly, notificationStatus, requestPermission } = useReminderSettings();
  if (!isInAppOnly) return null;

  const propsByStatus = {
    denied: { message: t('reminders.status.denied'), onPress: push.openSystemSettings },
    undetermined: { message: t('reminders.status.undetermined'), onPress: requestPermission },
    unreachable: { message: t('reminders.status.unreachable'), onPress: requestPermission },
  };
  return <Banner icon={BellOff} title={t('reminders.status.title')} {...propsByStatus[notificationStatus]} />;
}
