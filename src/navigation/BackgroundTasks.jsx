import PasswordReplacedNotice from '../features/auth/components/PasswordReplacedNotice';
import InviteLinkHandler from '../features/household/components/InviteLinkHandler';
import UsedInviteCleanup from '../features/household/components/UsedInviteCleanup';
import ReminderTasks from '../features/reminders/components/ReminderTasks';
import EntitlementRecheck from '../features/subscription/components/EntitlementRecheck';
import RefusalToast from '../features/syncStatus/components/RefusalToast';

/** Components that run effects, or raise a sheet, whichever screen is open. */
export default function BackgroundTasks() {
  return (
    <>
      <PasswordReplacedNotice />
      <InviteLinkHandler />
      <UsedInviteCleanup />
      <EntitlementRecheck />
      <ReminderTasks />
      <RefusalToast />
    </>
  );
}
