import type { ColorScheme } from '@cocuyo/mobile/constants/theme';
import type { ReactNode } from 'react';

const BLOCK_WIDTH = 40;
const BLOCK_HEIGHT = 28;
const TILE_SIZE = 560;

const PALETTES = {
  light: {
    block: '#EAE5DD',
    street: '#F8F6F2',
    avenue: '#FFFFFF',
    highway: '#F8DFA5',
    edge: '#D9D2C7',
    park: '#CBE2BD',
    water: '#B5D7EA',
  },
  dark: {
    block: '#1C1B20',
    street: '#29272E',
    avenue: '#3A3740',
    highway: '#54483A',
    edge: '#141317',
    park: '#1C2F24',
    water: '#19303F',
  },
};

/** Column, row, width and height, in blocks. */
const PARKS = [
  [1, 2, 2, 2],
  [9, 1, 1, 2],
  [6, 11, 2, 3],
  [12, 8, 1, 1],
  [1, 16, 1, 2],
  [11, 17, 2, 1],
] as const;

// Each path ends where it starts on the opposite edge, so that tiles join.
const AVENUES = 'M160 0V560M440 0V560M0 140H560M0 420H560M160 280H440';
const HIGHWAY = 'M300 0C300 140 380 170 370 290S300 430 300 560';
const RIVER = 'M0 230C70 230 90 190 170 200S290 260 380 225S490 230 560 230';

interface MapBackgroundProps {
  colorScheme: ColorScheme;
  offset: { x: number; y: number };
}

/** An endless imaginary city. It is not the real street plan of any place. */
export function MapBackground({ colorScheme, offset }: MapBackgroundProps): ReactNode {
  const palette = PALETTES[colorScheme];
  return (
    <svg aria-hidden width="100%" height="100%">
      <defs>
        <pattern
          id="blocks"
          width={BLOCK_WIDTH}
          height={BLOCK_HEIGHT}
          patternUnits="userSpaceOnUse"
        >
          <rect
            x={1.5}
            y={1.5}
            width={BLOCK_WIDTH - 3}
            height={BLOCK_HEIGHT - 3}
            rx={2}
            fill={palette.block}
          />
        </pattern>
        <pattern
          id="city"
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${offset.x} ${offset.y}) rotate(14)`}
        >
          <rect width={TILE_SIZE} height={TILE_SIZE} fill="url(#blocks)" />
          {PARKS.map(([column, row, width, height]) => (
            <rect
              key={`${column},${row}`}
              x={column * BLOCK_WIDTH + 1.5}
              y={row * BLOCK_HEIGHT + 1.5}
              width={width * BLOCK_WIDTH - 3}
              height={height * BLOCK_HEIGHT - 3}
              rx={4}
              fill={palette.park}
            />
          ))}
          <g fill="none">
            <path d={RIVER} stroke={palette.park} strokeWidth={24} />
            <path d={RIVER} stroke={palette.water} strokeWidth={9} />
            <path d={AVENUES + HIGHWAY} stroke={palette.edge} strokeWidth={10} />
            <path d={AVENUES} stroke={palette.avenue} strokeWidth={8} />
            <path d={HIGHWAY} stroke={palette.highway} strokeWidth={8} />
          </g>
        </pattern>
      </defs>
      <rect width="100%" height="100%" fill={palette.street} />
      <rect width="100%" height="100%" fill="url(#city)" />
    </svg>
  );
}
