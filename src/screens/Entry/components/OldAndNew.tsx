import { AppText } from '../../../components/ui/AppText';
import { Tiles } from '../../../components/ui/Tiles';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import type { ReadingDraft } from '../../../domain/records';
import { describeRecord, dotted } from '../../../i18n/describe';

interface OldAndNewProps {
  existing: ReadingDraft;
  incoming: ReadingDraft;
}

/** The value that a slot holds, beside the one that would replace it. */
export function OldAndNew({ existing, incoming }: OldAndNewProps) {
  const profile = useProfile();
  const wording = useWording();
  const { title, when, amount } = describeRecord(existing, profile, wording);
  return (
    <>
      <AppText color="muted" centered>
        {dotted(title, when, wording.day(existing.date, 'short'))}
      </AppText>
      <Tiles
        tiles={[
          { label: wording.t('entry.existing'), figure: amount.text },
          {
            label: wording.t('entry.incoming'),
            figure: describeRecord(incoming, profile, wording).amount.text,
            isHighlighted: true,
          },
        ]}
      />
    </>
  );
}
