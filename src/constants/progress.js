import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import TrendingDown from 'lucide-react-native/icons/trending-down';

/** Translation keys by a milestone's `percent`. */
export const MILESTONE_TITLE_KEYS = {
  10: 'progress.milestones.tenth',
  25: 'progress.milestones.quarter',
  50: 'progress.milestones.half',
  75: 'progress.milestones.threeQuarters',
  100: 'progress.milestones.all',
};

/** By the `status` of `getPlanStanding`. Each `titleKey` may interpolate `amount`. */
export const STANDING_APPEARANCES = {
  ahead: { icon: TrendingDown, tone: 'success', titleKey: 'progress.standing.ahead.title' },
  onTrack: { icon: Check, tone: 'success', titleKey: 'progress.standing.onTrack.title' },
  behind: { icon: Route, tone: 'warning', titleKey: 'progress.standing.behind.title' },
  outdated: { icon: RefreshCw, tone: 'info', titleKey: 'progress.standing.outdated.title' },
};
