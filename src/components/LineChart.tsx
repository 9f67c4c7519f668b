import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

type LineChartProps = {
  /** Evenly spaced from left to right. */
  values: readonly number[];
  /** The accessible description. */
  label: string;
  height?: number;
};

/** Keeps the stroke and the end marker inside the canvas. */
const INSET = 6;

/** The area is filled to a dashed line at the first value. */
export function LineChart({ values, label, height = 110 }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const baseline = values[0] ?? 0;
  const min = Math.min(baseline, ...values);
  const range = Math.max(baseline, ...values) - min;
  const endX = width - INSET;
  const getX = (index: number): number => INSET + (index / Math.max(values.length - 1, 1)) * (endX - INSET);
  const getY = (value: number): number =>
    height - INSET - (range === 0 ? 0.5 : (value - min) / range) * (height - 2 * INSET);

  const points = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const baselineY = getY(baseline);
  const lastValue = values.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && lastValue !== undefined && (
        <Svg width={width} height={height}>
          <Polygon
            points={`${INSET},${baselineY} ${points} ${endX},${baselineY}`}
            fill={colors.primaryText}
            fillOpacity={0.13}
          />
          <Line x1={INSET} x2={endX} y1={baselineY} y2={baselineY} stroke={colors.borderStrong} strokeDasharray="3 4" />
          <Polyline
            points={points}
            fill="none"
            stroke={colors.primaryText}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={getX(values.length - 1)} cy={getY(lastValue)} r={4.5} fill={colors.primaryText} />
        </Svg>
      )}
    </View>
  );
}
