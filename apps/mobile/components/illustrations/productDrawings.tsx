import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../constants/theme';
import { Coin, Ticket, TICKET_PATH } from './shapes';

const { amber, berry, orange, paper, rust } = ILLUSTRATION_COLORS;

export function NightlifeDrawing(): ReactNode {
  return (
    <>
      <Path d="M112 4v26" stroke={rust} />
      <Circle cx={112} cy={68} r={40} fill={berry} />
      <Path d="M112 54h-17q-2 14 0 28h17z" fill={orange} stroke="none" />
      <Path d="M112 28q13 2 17 26h-17z" fill={paper} stroke="none" />
      <Path d="M129 54h20q5 14 0 28h-20q2-14 0-28z" fill={amber} stroke="none" />
      <Circle cx={112} cy={68} r={40} />
      <Ellipse cx={112} cy={68} rx={18} ry={40} />
      <Path d="M112 28v80M75 54h74M75 82h74" />
      <G strokeWidth={3.3}>
        <Ticket transform="translate(8 52) scale(0.75) rotate(-12 110 84)" />
      </G>
      <Coin x={148} y={120} />
    </>
  );
}

export function TicketsDrawing(): ReactNode {
  return (
    <>
      <Path d={TICKET_PATH} fill={paper} transform="translate(4 -10) rotate(10 110 84)" />
      <Ticket transform="translate(-2 8) rotate(-10 110 84)" />
    </>
  );
}

export function VoucherDrawing(): ReactNode {
  return (
    <G transform="rotate(-6 110 84)">
      <Rect x={48} y={44} width={124} height={80} rx={10} fill={berry} />
      <Path d="M62 60h44M62 70h26" stroke={paper} strokeWidth={4} />
      <Coin x={72} y={99} radius={13} />
      <Coin x={110} y={99} radius={13} />
      <Circle cx={148} cy={99} r={12} stroke={paper} strokeDasharray="2 5.5" />
    </G>
  );
}

export function GiftDrawing(): ReactNode {
  return (
    <>
      <Path d="M110 60C98 28 72 38 84 54q6 6 26 6c12-32 38-22 26-6q-6 6-26 6z" fill={amber} />
      <Rect x={72} y={76} width={76} height={54} rx={6} fill={berry} />
      <Rect x={65} y={60} width={90} height={22} rx={5} fill={orange} />
      <Rect x={101} y={60} width={18} height={70} fill={amber} />
      <Path d="M101 82h18" />
    </>
  );
}

export function WalletDrawing(): ReactNode {
  return (
    <>
      <Path d="M68 66l50-30l18 30z" fill={paper} />
      <Coin x={136} y={56} />
      <Rect x={58} y={62} width={102} height={66} rx={10} fill={orange} />
      <Path d="M70 116h44" strokeDasharray="2 6" />
      <Path d="M165 83h-27a12 12 0 0 0 0 24h27z" fill={berry} />
      <Circle cx={139} cy={95} r={4} fill={amber} stroke="none" />
    </>
  );
}

export function ReceiptDrawing(): ReactNode {
  return (
    <>
      <G transform="rotate(-6 106 84)">
        <Path
          d="M76 32h60a6 6 0 0 1 6 6v96l-12-7l-12 7l-12-7l-12 7l-12-7l-12 7V38a6 6 0 0 1 6-6z"
          fill={paper}
        />
        <Path d="M94 48h24" stroke={berry} strokeWidth={5} />
        <Path d="M82 64h26M122 64h8M82 75h18M122 75h8" />
        <Path d="M82 90h9v9h-9zM98 90h9v9h-9zM82 106h9v9h-9zM98 106h4v9h5" />
      </G>
      <Coin x={146} y={108} radius={19} />
    </>
  );
}

export function TableDrawing(): ReactNode {
  return (
    <>
      <Path d="M105 104h10v24l16 8H89l16-8z" fill={rust} />
      <Path d="M68 54h36L86 76z" fill={amber} />
      <Path d="M84 74h4v15l8 5H76l8-5z" fill={paper} />
      <Path d="M126 34h10v18q7 4 7 12v30h-24V64q0-8 7-12z" fill={berry} />
      <Rect x={119} y={68} width={24} height={15} fill={paper} />
      <Rect x={54} y={94} width={112} height={12} rx={6} fill={orange} />
    </>
  );
}

export function IdCardDrawing(): ReactNode {
  return (
    <G transform="rotate(-5 110 84)">
      <Rect x={52} y={46} width={116} height={76} rx={9} fill={paper} />
      <Path d="M52 62v-7a9 9 0 0 1 9-9h98a9 9 0 0 1 9 9v7z" fill={amber} />
      <Path d="M65 111a17 17 0 0 1 34 0z" fill={berry} />
      <Circle cx={82} cy={84} r={10} fill={orange} />
      <Path d="M112 80h42M112 93h28M112 106h36" />
    </G>
  );
}
