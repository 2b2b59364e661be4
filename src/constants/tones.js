import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Theme colour keys by `tone`. 'warning' means past due, stale or short; 'error' never means debt. */
export const TONE_COLORS = {
  info: { background: 'primaryContainer', foreground: 'primaryText' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  onHero: { background: 'heroOverlay', foreground: 'onHero' },
};

export const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};
