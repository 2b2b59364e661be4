import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { useSession } from '../../../hooks/useSession';
import { parseInviteLink } from '../inviteLink';

/**
 * Stores the code of each opened invite link as the session's `pendingInviteCode`. The launch URL never
 * changes, so call this from a component that stays mounted across session stages.
 */
export function useInviteLinkListener() {
  const setPendingInviteCode = useSession((state) => state.setPendingInviteCode);

  useEffect(() => {
    function handleUrl(url) {
      const code = url && parseInviteLink(url);
      if (code) setPendingInviteCode(code);
    }

    getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setPendingInviteCode]);
}
