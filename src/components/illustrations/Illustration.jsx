import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import AllClearArtwork from './AllClearArtwork';
import BucketsArtwork from './BucketsArtwork';
import ChartArtwork from './ChartArtwork';
import CloudArtwork from './CloudArtwork';
import ConversationArtwork from './ConversationArtwork';
import DebtsArtwork from './DebtsArtwork';
import KeyArtwork from './KeyArtwork';
import LockArtwork from './LockArtwork';
import PaychecksArtwork from './PaychecksArtwork';

// Glyphs of the corner badge, centred on the origin.
const PLUS_PATH = 'M-10 0h20M0-10v20';
const EXCLAMATION_PATH = 'M0-10v12M0 9.5v.5';
const NO_SIGNAL_PATH = 'M-12-3a17 17 0 0 1 24 0M-6.5 3a9.2 9.2 0 0 1 13 0M0 9v.5M-10-11l20 21';

const ILLUSTRATIONS = {
  debts: { Artwork: DebtsArtwork, badgePath: PLUS_PATH },
  buckets: { Artwork: BucketsArtwork, badgePath: PLUS_PATH },
  paychecks: { Artwork: PaychecksArtwork, badgePath: PLUS_PATH },
  conversation: { Artwork: ConversationArtwork },
  chart: { Artwork: ChartArtwork },
  allClear: { Artwork: AllClearArtwork },
  key: { Artwork: KeyArtwork },
  lock: { Artwork: LockArtwork },
  offline: { Artwork: CloudArtwork, badgePath: NO_SIGNAL_PATH },
  error: { Artwork: CloudArtwork, badgePath: EXCLAMATION_PATH },
};

/** A square, decorative picture in front of Zeroward's zero. `name` is a key of `ILLUSTRATIONS`. */
export default function Illustration({ name, height = 250 }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { Artwork, badgePath } = ILLUSTRATIONS[name];

  return (
    <Svg aria-hidden width={height} height={height} viewBox="50 0 250 250">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.illustrationStart} />
          <Stop offset="1" stopColor={colors.illustrationEnd} />
        </LinearGradient>
      </Defs>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect
          x={101}
          y={25}
          width={148}
          height={200}
          rx={74}
          stroke={colors.primaryContainer}
          strokeWidth={44}
        />
        <Artwork colors={colors} gradient={`url(#${gradientId})`} />
        {badgePath && (
          <G transform="translate(256 186)">
            <Circle r={25} fill={colors.onHero} stroke={colors.onHeroSecondary} />
            <Path d={badgePath} stroke={colors.illustrationEnd} strokeWidth={3} />
          </G>
        )}
      </G>
    </Svg>
  );
}
