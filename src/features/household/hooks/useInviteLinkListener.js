import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { parseInviteLink } from '../../../domain/inviteCode';

/**
 * Stores the code of each opened invite link as `pendingInviteCode` in `sessionStore`. The caller must never
 * remount, because `getInitialURL` returns the launch URL every time.
 */
export function useInviteLinkListener(sessionStore) {
  useEffect(() => {
    function handleUrl(url) {
      const code = url && parseInviteLink(url);
      if (code) sessionStore.getState().setPendingInviteCode(code);
    }

    getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [sessionStore]);
}
