import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../constants/theme';

const { amber, berry, green, orange, paper, red, sand } = ILLUSTRATION_COLORS;

export function SuccessDrawing(): ReactNode {
  return (
    <>
      <Circle cx={110} cy={84} r={40} fill={green} />
      <Path d="M92 85l13 13l24-27" stroke={paper} strokeWidth={8} />
      <G strokeWidth={4}>
        <Path d="M68 48l-6-6M160 108l8 4" stroke={orange} />
        <Path d="M108 32v-8M60 104l-8 4M132 132l3 7" stroke={amber} />
        <Path d="M152 52l6-5M84 130l-4 7" stroke={berry} />
      </G>
    </>
  );
}

export function PendingDrawing(): ReactNode {
  return (
    <G transform="rotate(8 110 84)">
      <Path d="M82 42h56q0 30-21 42q21 12 21 42H82q0-30 21-42q-21-12-21-42z" fill={paper} />
      <Path
        d="M93 60h34q-5 13-17 20q-12-7-17-20zM89 124q5-14 21-20q16 6 21 20z"
        fill={amber}
        stroke="none"
      />
      <Path d="M110 84v18" stroke={amber} strokeDasharray="1 5" />
      <Rect x={73} y={32} width={74} height={12} rx={6} fill={orange} />
      <Rect x={73} y={124} width={74} height={12} rx={6} fill={orange} />
    </G>
  );
}

export function DeclinedDrawing(): ReactNode {
  return (
    <>
      <G transform="rotate(-7 106 80)">
        <Rect x={52} y={46} width={108} height={68} rx={9} fill={paper} />
        <Rect x={52} y={60} width={108} height={14} fill={berry} />
        <Path d="M64 100h16M88 100h16" />
      </G>
      <Circle cx={148} cy={110} r={21} fill={red} />
      <Path d="M141 103l14 14M155 103l-14 14" stroke={paper} strokeWidth={5} />
    </>
  );
}

export function SearchDrawing(): ReactNode {
  return (
    <G transform="rotate(-42 102 76)">
      <Rect x={94} y={110} width={16} height={42} rx={7} fill={berry} />
      <Circle cx={102} cy={76} r={38} fill={orange} />
      <Circle cx={102} cy={76} r={27} fill={paper} />
      <Path d="M90 64a17 17 0 0 1 24 0" stroke={amber} strokeWidth={4} />
    </G>
  );
}

export function OfflineDrawing(): ReactNode {
  return (
    <>
      <Path d="M132 34a25 25 0 1 0 30 32a22 22 0 0 1-30-32z" fill={amber} />
      <Path d="M76 118a21 21 0 0 1-2-42a30 30 0 0 1 58 0h8a21 21 0 0 1 0 42z" fill={paper} />
      <Path d="M88 104v-4M99 104V93M110 104V85" stroke={sand} strokeWidth={6} />
      <Path d="M123 93l11 11M134 93l-11 11" stroke={red} strokeWidth={4} />
    </>
  );
}

export function ErrorDrawing(): ReactNode {
  return (
    <>
      <Path d="M103 36h14l27 84H76z" fill={orange} />
      <Path d="M96 58h28l5.4 17H90.6zM85.7 90h48.6l5.2 16h-59z" fill={paper} />
      <Rect x={62} y={118} width={96} height={12} rx={5} fill={berry} />
    </>
  );
}
