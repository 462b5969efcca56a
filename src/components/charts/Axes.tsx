import { G, Line, Text } from 'react-native-svg';
import { VictoryAxis } from 'victory-native';
import { useAppearance } from '../../context/appearance';
import type { Span } from '../../domain/graph/scales';
import { fontFamilies, type ColorName } from '../../theme';

/** SVG text does not follow the system's text size, so charts scale it themselves. */
const AXIS_TEXT_SIZE = 12;

interface ChartTextProps {
  x?: number;
  y?: number;
  text?: string;
  color?: ColorName;
  anchor: 'start' | 'middle' | 'end';
}

/** A label centred on `y`. It also stands in for Victory's own, which passes props the browser rejects. */
export function ChartText({ x, y = 0, text, anchor, color = 'muted' }: ChartTextProps) {
  const { colors, textScale } = useAppearance();
  const size = AXIS_TEXT_SIZE * textScale;
  return (
    <Text
      x={x}
      y={y + size * 0.35}
      textAnchor={anchor}
      fontSize={size}
      fontFamily={fontFamilies[500]}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}

/** A faint guide across the plot. Victory gives it its ends. */
function GridLine({ x1, x2, y1, y2 }: Partial<Record<'x1' | 'x2' | 'y1' | 'y2', number>>) {
  const { colors } = useAppearance();
  return <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={colors.blushOutline} strokeDasharray="4 4" />;
}

const Nothing = () => null;

const ANCHORS = { left: 'end', right: 'start', bottom: 'middle' } as const;
// Victory draws a grid only when its style has a stroke.
const STYLE = { ticks: { size: 0 }, tickLabels: { padding: 5 }, grid: { stroke: 'currentColor' } };

interface AxisProps {
  side: keyof typeof ANCHORS;
  /** The plot's pixels: left to right, and top to bottom. */
  across: Span;
  down: Span;
  domain: Span;
  ticks: number[];
  format(tick: number): string;
  grid?: boolean;
}

/** One axis of a plot, inside the caller's Svg. */
export function Axis({
  side,
  across: [left, right],
  down: [top, bottom],
  domain,
  ticks,
  format,
  grid,
}: AxisProps) {
  if (ticks.length === 0) return null;
  return (
    <VictoryAxis
      standalone={false}
      dependentAxis={side !== 'bottom'}
      orientation={side}
      crossAxis={false}
      width={right}
      height={bottom}
      padding={{ left, top, right: 0, bottom: 0 }}
      domain={domain}
      tickValues={ticks}
      tickFormat={(tick: number) => format(tick)}
      style={STYLE}
      groupComponent={<G />}
      axisComponent={<Nothing />}
      tickComponent={<Nothing />}
      gridComponent={grid ? <GridLine /> : <Nothing />}
      tickLabelComponent={<ChartText anchor={ANCHORS[side]} />}
    />
  );
}
