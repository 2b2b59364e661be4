import { AccessibilityInfo } from 'react-native';

export function createScreenReaderService() {
  return {
    /** Without `queue`, VoiceOver would speak only the last of several simultaneous messages. */
    announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  };
}
