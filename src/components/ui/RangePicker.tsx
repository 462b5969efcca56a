import { useWording } from '../../context/wording';
import { GRAPH_RANGES, type GraphRange } from '../../domain/settings';
import { Segments } from './Choices';

interface RangePickerProps {
  value: GraphRange;
  onChange(range: GraphRange): void;
}

/** The graph's five ranges. */
export function RangePicker(props: RangePickerProps) {
  const { t } = useWording();
  return (
    <Segments
      label={t('graph.range')}
      options={GRAPH_RANGES}
      labelOf={(range) => t(`graph.ranges.${range}`)}
      shortOf={(range) => t(`graph.shortRanges.${range}`)}
      {...props}
    />
  );
}
