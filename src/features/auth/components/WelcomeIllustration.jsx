import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';

// The scene has the same colours in light and dark mode.
const PALETTE = {
  night: '#1F0C4A',
  upperSky: '#4F24B4',
  lowerSky: '#9A68F0',
  horizon: '#F7BFD0',
  sunrise: '#FFE6D6',
  farHills: '#8558E8',
  nearHills: '#6A3BD4',
  ground: '#5226B8',
};

const HALOS = [
  { x: 113, y: 142, width: 164, height: 204 },
  { x: 83, y: 112, width: 224, height: 264 },
  { x: 49, y: 78, width: 292, height: 332 },
];

const STARS = [
  { cx: -30, cy: 104, r: 1.4 },
  { cx: 24, cy: 226, r: 1 },
  { cx: 38, cy: 142, r: 1.3 },
  { cx: 72, cy: 188, r: 1 },
  { cx: 92, cy: 112, r: 1 },
  { cx: 296, cy: 84, r: 1 },
  { cx: 330, cy: 122, r: 1.4 },
  { cx: 356, cy: 186, r: 1 },
  { cx: 424, cy: 150, r: 1.3 },
];

const PINS = [
  { colorKey: 'partnerA', transform: 'translate(122 430)' },
  { colorKey: 'partnerB', transform: 'translate(241 434)' },
];

/**
 * Two paths that meet at a rising zero, filling the parent. The scene is twice as wide as a phone, so a short
 * parent shows more of its sides and the zero is never cropped.
 */
export default function WelcomeIllustration() {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-195 0 780 510"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="welcomeSky" x2="0" y2="1">
          <Stop offset="0" stopColor={PALETTE.night} />
          <Stop offset="0.36" stopColor={PALETTE.upperSky} />
          <Stop offset="0.56" stopColor={PALETTE.lowerSky} />
          <Stop offset="0.68" stopColor={PALETTE.horizon} />
        </LinearGradient>
        <LinearGradient id="welcomeZero" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.onHero} />
          <Stop offset="1" stopColor={PALETTE.sunrise} />
        </LinearGradient>
        <LinearGradient id="welcomeGround" x2="0" y2="1">
          <Stop offset="0" stopColor={PALETTE.ground} />
          <Stop offset="1" stopColor={PALETTE.night} />
        </LinearGradient>
      </Defs>

      <Rect x={-195} width={780} height={500} fill="url(#welcomeSky)" />
      {HALOS.map((halo) => (
        <Rect key={halo.width} {...halo} rx={halo.width / 2} fill={colors.onHero} opacity={0.05} />
      ))}
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.onHero} opacity={0.7} />
      ))}
      <Rect
        x={149}
        y={176}
        width={92}
        height={136}
        rx={46}
        fill="none"
        stroke="url(#welcomeZero)"
        strokeWidth={24}
      />

      <Path
        d="M-195 290C-120 240-60 292 0 268S70 276 104 300S160 326 195 328C240 326 268 300 304 282S366 268 390 250S500 240 585 280V500H-195z"
        fill={PALETTE.farHills}
      />
      <Path
        d="M-195 300C-120 290-50 326 0 310S96 322 150 328H250C300 322 340 296 390 304S520 290 585 310V500H-195z"
        fill={PALETTE.nearHills}
      />
      <Path
        d="M-195 400C-120 388-70 374 0 352S130 320 195 320S320 330 390 350S520 385 585 400V510H-195z"
        fill="url(#welcomeGround)"
      />
      <Path
        d="M191 320C190 332 214 338 208 352 199 374 84 392 23 510H120C140 410 226 382 223 352 221 337 195 332 194.5 320z"
        fill={colors.partnerA}
      />
      <Path
        d="M195.5 320C197 331 224 336 226 352 230 384 188 420 237 510H344C238 424 250 386 241 352 236 335 201 331 199 320z"
        fill={colors.partnerB}
      />

      {PINS.map(({ colorKey, transform }) => (
        <G key={colorKey} transform={transform}>
          <Ellipse cy={1} rx={8} ry={2.5} fill={PALETTE.night} opacity={0.3} />
          <Path d="M0 0-8-11H8z" fill={colors.onHero} />
          <Circle cy={-26} r={17.5} fill={colors[colorKey]} stroke={colors.onHero} strokeWidth={3} />
          <Circle cy={-30} r={4.5} fill={PALETTE.night} />
          <Path d="M-8-17a8 7 0 0 1 16 0z" fill={PALETTE.night} />
        </G>
      ))}
    </Svg>
  );
}
