import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '../theme/ThemeProvider';

const WIDTH = 184;
const MARGIN = 8;
const STRING_SPACING = 16;
const FRET_SPACING = 56;
const STRING_INDEXES = [0, 1, 2, 3, 4, 5];
const FRET_NUMBERS = [1, 2, 3];
const HEIGHT = 2 * MARGIN + 5 * STRING_SPACING;

/** Pairs of string index and fret number. */
const A_MINOR_FINGERING = [
  [1, 1],
  [2, 2],
  [3, 2],
] as const;

const getStringY = (stringIndex: number): number =>
  MARGIN + stringIndex * STRING_SPACING;

interface FretboardDrawingProps {
  variant?: 'chord' | 'empty' | 'brokenString';
}

export function FretboardDrawing({
  variant = 'chord',
}: FretboardDrawingProps): ReactNode {
  const colors = useColors();
  const stringIndexes = STRING_INDEXES.filter(
    index => variant !== 'brokenString' || index !== 2,
  );
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {stringIndexes.map(index => (
        <Line
          key={index}
          x1={0}
          x2={WIDTH}
          y1={getStringY(index)}
          y2={getStringY(index)}
          stroke={colors.borderStrong}
        />
      ))}
      {[0, ...FRET_NUMBERS].map(fret => (
        <Line
          key={fret}
          x1={2 + fret * FRET_SPACING}
          x2={2 + fret * FRET_SPACING}
          y1={MARGIN}
          y2={HEIGHT - MARGIN}
          stroke={fret === 0 ? colors.text : colors.borderStrong}
          strokeWidth={fret === 0 ? 3 : 1}
        />
      ))}
      {variant === 'chord' &&
        A_MINOR_FINGERING.map(([stringIndex, fret]) => (
          <Circle
            key={stringIndex}
            cx={2 + (fret - 0.5) * FRET_SPACING}
            cy={getStringY(stringIndex)}
            r={6}
            fill={colors.accent}
          />
        ))}
      {variant === 'brokenString' && (
        <Path
          d="M3 40 H52 C76 40 84 18 72 18 C62 18 66 34 84 28 M184 40 H132 C108 40 100 64 112 64 C122 64 118 48 100 54"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
