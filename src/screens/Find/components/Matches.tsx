import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { showDay } from '../../../components/flows/navigation';
import { Button } from '../../../components/ui/Button';
import { ActionRow } from '../../../components/ui/IconRow';
import { TYPE_GLYPHS } from '../../../components/ui/icons';
import { Loaded } from '../../../components/ui/Loaded';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useProfile } from '../../../context/profile';
import { useRead } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { identityOf, type LogRecord } from '../../../domain/records';
import { describeRecord, dotted, spaced } from '../../../i18n/describe';
import { search } from '../../../services/logbook/queries';

const PAGE = 20;

/** A match, with a memo shown whole. It opens its day on Main. */
function Match({ record }: { record: LogRecord }) {
  const wording = useWording();
  const { title, when, amount } = describeRecord(record, useProfile(), wording);
  return (
    <ActionRow
      glyph={TYPE_GLYPHS[record.type]}
      label={record.type === 'memo' ? record.text : spaced(title, amount.text)}
      hint={dotted(wording.day(record.date, 'full'), when)}
      onPress={() => showDay(record.date)}
    />
  );
}

interface MatchesProps {
  query: string;
}

/** The memos and doses that match, newest first. */
export function Matches({ query }: MatchesProps) {
  const { t } = useWording();
  const [extended, extend] = useState({ query, limit: PAGE });
  const limit = extended.query === query ? extended.limit : PAGE;
  const read = useRead(
    ['search', query, limit],
    async (logbook) => (query.trim() === '' ? null : search(logbook, query, limit + 1)),
    { keepLast: true },
  );

  return (
    <Loaded read={read} height={60}>
      {(found) => {
        if (!found?.length)
          return (
            <Notice glyph={Search} title={t(found ? 'find.nothing' : 'find.prompt')} hint={t('find.hint')} />
          );
        return (
          <>
            <Section glyph={Search} title={t('find.results')}>
              {found.slice(0, limit).map((record) => (
                <Match key={identityOf(record)} record={record} />
              ))}
            </Section>
            {found.length > limit && (
              <Button label={t('common.showMore')} onPress={() => extend({ query, limit: limit + PAGE })} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
