import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../../hooks/useSession';

const ROUTE_NAMES_BY_STAGE = { noHousehold: 'JoinPlan', ready: 'JoinPlan', locked: 'UnlockWithCode' };

/** Opens the screen that takes an invite link's code, as soon as the session reaches a stage that has one. */
export default function InviteLinkHandler() {
  const navigation = useNavigation();
  const routeName = useSession((state) => ROUTE_NAMES_BY_STAGE[state.stage]);
  const code = useSession((state) => state.pendingInviteCode);
  const setPendingInviteCode = useSession((state) => state.setPendingInviteCode);

  useEffect(() => {
    if (!code || !routeName) return;
    navigation.navigate(routeName, { code });
    setPendingInviteCode(null);
  }, [code, navigation, routeName, setPendingInviteCode]);

  return null;
}
