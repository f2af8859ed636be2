import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { useColors } from '../../theme/ThemeProvider';

const TITLE_WIDTHS = [52, 38, 58, 30];
const CURRENT_LINE_INDEX = 1;

/** A set list on a clipboard. Without songs its lines are dashed. */
export function SetListDrawing({ hasSongs }: { hasSongs: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={112} height={132}>
      <Rect
        x={0.5}
        y={8.5}
        width={111}
        height={123}
        fill="none"
        stroke={colors.borderStrong}
      />
      <Rect
        x={36.5}
        y={0.5}
        width={39}
        height={15}
        fill={colors.background}
        stroke={colors.text}
      />
      {TITLE_WIDTHS.map((width, index) => {
        const y = 42 + index * 22;
        const isCurrent = hasSongs && index === CURRENT_LINE_INDEX;
        const color = hasSongs ? colors.text : colors.textDisabled;
        return (
          <G key={index} stroke={isCurrent ? colors.accent : color}>
            <Circle
              cx={22}
              cy={y}
              r={4}
              fill={isCurrent ? colors.accent : 'none'}
            />
            <Line
              x1={36}
              x2={36 + width}
              y1={y}
              y2={y}
              strokeWidth={1.5}
              strokeDasharray={hasSongs ? undefined : [3, 4]}
            />
          </G>
        );
      })}
    </Svg>
  );
}
