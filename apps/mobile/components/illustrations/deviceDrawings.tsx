import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../constants/theme';

const { amber, berry, orange, paper, rust, sand } = ILLUSTRATION_COLORS;

export function CameraDrawing(): ReactNode {
  return (
    <>
      <Path d="M88 56l7-14h30l7 14z" fill={berry} />
      <Rect x={54} y={55} width={112} height={70} rx={12} fill={orange} />
      <Circle cx={110} cy={90} r={26} fill={paper} />
      <Circle cx={110} cy={90} r={16} fill={berry} />
      <Path d="M102 88a8 8 0 0 1 7-7" stroke={paper} />
      <Circle cx={151} cy={70} r={5} fill={amber} />
    </>
  );
}

export function MapDrawing(): ReactNode {
  return (
    <>
      <Path d="M54 72l37-10l38 10l37-10v58l-37 10l-38-10l-37 10z" fill={paper} />
      <Path d="M91 62l38 10v58l-38-10z" fill={sand} />
      <Path d="M66 112q10-20 26-8t28-4" stroke={berry} strokeDasharray="2 6" />
      <Path d="M124 98q-23-25-23-41a23 23 0 0 1 46 0q0 16-23 41z" fill={orange} />
      <Circle cx={124} cy={57} r={9} fill={paper} />
    </>
  );
}

export function BellDrawing(): ReactNode {
  return (
    <G transform="rotate(10 110 84)">
      <Circle cx={110} cy={38} r={6} fill={orange} />
      <Circle cx={110} cy={120} r={12} fill={berry} />
      <Path d="M72 108q8-10 8-36a30 30 0 0 1 60 0q0 26 8 36z" fill={amber} />
      <Rect x={66} y={106} width={88} height={12} rx={6} fill={orange} />
      <Path d="M92 74q0-14 11-19" stroke={paper} strokeWidth={4} />
      <Path d="M64 76q0-18 11-30M156 76q0-18-11-30" stroke={rust} />
    </G>
  );
}

export function EmailDrawing(): ReactNode {
  return (
    <>
      <Path d="M60 76l50-40l50 40v40H60z" fill={berry} />
      <Rect x={73} y={44} width={74} height={68} rx={6} fill={paper} />
      <Path d="M87 66h48" stroke={rust} strokeWidth={7} strokeDasharray="0.1 15" />
      <Path d="M60 76l50 30l50-30v46a8 8 0 0 1-8 8H68a8 8 0 0 1-8-8z" fill={orange} />
      <Path d="M63 127l35-28M157 127l-35-28" />
    </>
  );
}
