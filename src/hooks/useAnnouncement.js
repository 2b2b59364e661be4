import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `message` when it appears or changes. An empty `message` is skipped. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
