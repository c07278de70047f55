import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { type ColorName, ILLUSTRATION_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { BellDrawing, CameraDrawing, EmailDrawing, MapDrawing } from './deviceDrawings';
import {
  GiftDrawing,
  IdCardDrawing,
  NightlifeDrawing,
  ReceiptDrawing,
  TableDrawing,
  TicketsDrawing,
  VoucherDrawing,
  WalletDrawing,
} from './productDrawings';
import { Firefly, Sparkle } from './shapes';
import {
  DeclinedDrawing,
  ErrorDrawing,
  OfflineDrawing,
  PendingDrawing,
  SearchDrawing,
  SuccessDrawing,
} from './statusDrawings';

const VIEW_BOX = { width: 220, height: 160 };
const SCALES = { small: 0.55, regular: 1, large: 1.45 };
// In a shorter window the illustration shrinks, so that the text and the action stay in view.
const FULL_SCALE_WINDOW_HEIGHT = 800;

const DRAWINGS = {
  bell: BellDrawing,
  camera: CameraDrawing,
  declined: DeclinedDrawing,
  email: EmailDrawing,
  error: ErrorDrawing,
  gift: GiftDrawing,
  idCard: IdCardDrawing,
  map: MapDrawing,
  nightlife: NightlifeDrawing,
  offline: OfflineDrawing,
  pending: PendingDrawing,
  receipt: ReceiptDrawing,
  search: SearchDrawing,
  success: SuccessDrawing,
  table: TableDrawing,
  tickets: TicketsDrawing,
  voucher: VoucherDrawing,
  wallet: WalletDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

const BACKDROP_COLORS: Partial<Record<IllustrationName, ColorName>> = {
  declined: 'errorTint',
  success: 'successTint',
};

interface IllustrationProps {
  name: IllustrationName;
  size?: keyof typeof SCALES;
}

/** Decorative. Each drawing inherits its outline from the group that contains it. */
export function Illustration({ name, size = 'regular' }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const scale = SCALES[size] * Math.min(1, windowHeight / FULL_SCALE_WINDOW_HEIGHT);
  const { width, height } = VIEW_BOX;
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Circle cx={110} cy={84} r={72} fill={colors[BACKDROP_COLORS[name] ?? 'accentTint']} />
        <Sparkle x={28} y={48} />
        <Sparkle x={192} y={132} />
        <G
          fill="none"
          stroke={ILLUSTRATION_COLORS.ink}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing />
          <Firefly />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
