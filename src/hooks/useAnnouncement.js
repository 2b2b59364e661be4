import { useEffect } from 'react';

import { getSpokenText } from '../i18n/amountMask';
import { useServices } from './useServices';

/**
 * Has the screen reader speak `message` when it appears or changes. An empty `message` is skipped. With
 * `debounceMs`, so is a message that is replaced within that time.
 */
export function useAnnouncement(message, { debounceMs = 0 } = {}) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (!message) return undefined;

    const announceMessage = () => screenReader.announce(getSpokenText(message));
    if (debounceMs === 0) {
      announceMessage();
      return undefined;
    }
    const timeoutId = setTimeout(announceMessage, debounceMs);
    return () => clearTimeout(timeoutId);
  }, [message, debounceMs, screenReader]);
}
