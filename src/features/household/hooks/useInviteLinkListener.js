import { addEventListener, getInitialURL } from 'expo-linking';
import { useContext, useEffect } from 'react';

import { AppContext } from '../../../store/AppContext';
import { parseInviteLink } from '../inviteLink';

// The listener remounts at each session stage, and `getInitialURL` returns the launch URL every time.
const storesWithLaunchUrlRead = new WeakSet();

/** Stores the code of each opened invite link as the session's `pendingInviteCode`. */
export function useInviteLinkListener() {
  const { sessionStore } = useContext(AppContext);

  useEffect(() => {
    function handleUrl(url) {
      const code = url && parseInviteLink(url);
      if (code) sessionStore.getState().setPendingInviteCode(code);
    }

    if (!storesWithLaunchUrlRead.has(sessionStore)) {
      storesWithLaunchUrlRead.add(sessionStore);
      getInitialURL().then(handleUrl);
    }
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [sessionStore]);
}
