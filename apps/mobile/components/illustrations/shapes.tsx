import { type ReactNode, useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../constants/theme';

const { amber, ink, orange, paper, rust } = ILLUSTRATION_COLORS;

export const TICKET_PATH =
  'M62 56h96a6 6 0 0 1 6 6v14a8 8 0 0 0 0 16v14a6 6 0 0 1-6 6H62a6 6 0 0 1-6-6V92a8 8 0 0 0 0-16V62a6 6 0 0 1 6-6z';

interface Position {
  x: number;
  y: number;
}

export function Ticket({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d={TICKET_PATH} fill={orange} />
      <Path d="M134 63v42" strokeDasharray="2 6" />
      <Path d="M93 96V73l20-4v23M93 80l20-4" />
      <Circle cx={88} cy={96} r={5} fill={ink} />
      <Circle cx={108} cy={92} r={5} fill={ink} />
    </G>
  );
}

export function Sparkle({ x, y, fill = amber }: Position & { fill?: string }): ReactNode {
  return <Path d={`M${x} ${y - 8}q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8z`} fill={fill} stroke="none" />;
}

export function Coin({ x, y, radius = 15 }: Position & { radius?: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={amber} />
      <Sparkle x={x} y={y} fill={ink} />
    </>
  );
}

/** The brand's beetle and its trail, at the top right of every illustration. */
export function Firefly(): ReactNode {
  const glowId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={amber} stopOpacity={0.8} />
          <Stop offset="1" stopColor={amber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M200 46q14 26-10 48" stroke={amber} strokeDasharray="0.5 7" />
      <G transform="translate(190 27) rotate(-30)" strokeWidth={1.5}>
        <Circle cy={6} r={22} fill={`url(#${glowId})`} stroke="none" />
        <Path d="M-2-11l-3-5M2-11l3-5" stroke={rust} />
        <Ellipse cy={4} rx={5.5} ry={9} fill={amber} />
        <Path d="M0-5q-14 1-14 11q11 0 14-11q14 1 14 11q-11 0-14-11z" fill={paper} />
        <Circle cy={-7} r={4} fill={rust} />
      </G>
    </>
  );
}
