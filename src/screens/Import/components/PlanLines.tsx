import Replace from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { AppText } from '../../../components/ui/AppText';
import { Section, SectionBlock } from '../../../components/ui/Section';
import { useShowMore } from '../../../components/ui/useShowMore';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { groupBy } from '../../../domain/collections';
import type { Incoming } from '../../../domain/import/dayRecords';
import type { Outcome } from '../../../domain/import/plan';
import { CHANGE_REASONS, SKIP_REASONS, type Reason } from '../../../domain/import/remarks';
import type { LogRecord } from '../../../domain/records';
import { shortened } from '../../../domain/text';
import { describeRecord, dotted, spaced } from '../../../i18n/describe';

const GLYPHS = { skipped: Ban, conflicts: Replace, changed: Scissors, added: Plus, alreadyHere: Check };

interface LineListProps<T> {
  title?: string;
  items: T[];
  describe(item: T): string;
}

/** Things at lines of the file: the first few, and more on request. */
function LineList<T extends { line: number }>({ title, items, describe }: LineListProps<T>) {
  const { t, number } = useWording();
  const { shown, more } = useShowMore(items, 4);
  return (
    <>
      <SectionBlock>
        {title !== undefined && <AppText variant="strong">{`${title} (${items.length})`}</AppText>}
        {shown.map((item, index) => (
          <AppText key={index} variant="detail" color="muted">
            {t('import.line', { line: number(item.line), text: describe(item) })}
          </AppText>
        ))}
      </SectionBlock>
      {more}
    </>
  );
}

interface PlanLinesProps {
  outcome: Outcome;
}

/** What becomes of each line of the file. What calls for a look comes first. */
export function PlanLines({ outcome }: PlanLinesProps) {
  const wording = useWording();
  const { t } = wording;
  const profile = { settings: useSettings(), medications: outcome.medications };
  const byReason = groupBy(outcome.remarks, ({ reason }) => reason);

  function describe({ draft, mine }: Incoming & { mine?: LogRecord }): string {
    const { title, when, amount } = describeRecord(draft, profile, wording);
    const what = mine
      ? dotted(
          title,
          t('import.mineAndFile', {
            mine: describeRecord(mine, profile, wording).amount.text,
            file: amount.text,
          }),
        )
      : spaced(title, amount.text);
    return dotted(wording.day(draft.date, 'shortWithYear'), when, what);
  }

  const records = (name: 'conflicts' | 'added' | 'alreadyHere') =>
    outcome[name].length > 0 && (
      <Section glyph={GLYPHS[name]} title={t(`import.counts.${name}`)}>
        <LineList items={outcome[name]} describe={describe} />
      </Section>
    );

  const remarks = (name: 'skipped' | 'changed', reasons: readonly Reason[]) =>
    reasons.some((reason) => byReason.has(reason)) && (
      <Section glyph={GLYPHS[name]} title={t(`import.counts.${name}`)}>
        {reasons.map((reason) => {
          const items = byReason.get(reason);
          return (
            items && (
              <LineList
                key={reason}
                title={t(`import.reasons.${reason}`)}
                items={items}
                describe={({ text }) => shortened(text, 90)}
              />
            )
          );
        })}
      </Section>
    );

  return (
    <>
      {remarks('skipped', SKIP_REASONS)}
      {records('conflicts')}
      {remarks('changed', CHANGE_REASONS)}
      {records('added')}
      {records('alreadyHere')}
    </>
  );
}
