import { AppText } from './AppText';
import { Segments, type SegmentsProps } from './Choices';
import { SectionBlock } from './Section';

/** A section's row of exclusive choices, under their visible label. */
export function ChoiceBlock<T extends string | number>({
  as: Choices = Segments,
  ...props
}: SegmentsProps<T> & { as?: typeof Segments }) {
  return (
    <SectionBlock>
      <AppText variant="strong">{props.label}</AppText>
      <Choices {...props} />
    </SectionBlock>
  );
}
