import { AppText } from './AppText';
import { Segments, type SegmentsProps } from './Choices';
import { SectionBlock } from './Section';

/** A section's row of exclusive choices, under their visible label. */
export function ChoiceBlock<T extends string | number>(props: SegmentsProps<T>) {
  return (
    <SectionBlock>
      <AppText variant="strong">{props.label}</AppText>
      <Segments {...props} />
    </SectionBlock>
  );
}
