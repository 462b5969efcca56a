import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Choices';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../context/clock';
import { useRead } from '../../context/storage';
import { useWording } from '../../context/wording';
import { periodEnding } from '../../domain/days';
import { readForTrends } from '../../services/logbook/queries';
import { TrendSections } from './components/TrendSections';

const SPANS = [14, 30, 90, 365];

/** What the readings of a period show, all worked out on the phone. */
export function TrendsScreen() {
  const { t } = useWording();
  const [days, setDays] = useState(30);
  const period = periodEnding(useToday(), days);
  const read = useRead(['trends', period], (logbook) => readForTrends(logbook, period), { keepLast: true });
  const notebook = (
    <Button small glyph={Table} label={t('notebook.title')} onPress={() => router.navigate('/notebook')} />
  );
  return (
    <Screen title={t('trends.title')} action={notebook}>
      <Segments
        label={t('export.period')}
        options={SPANS}
        value={days}
        labelOf={(count) => t('trends.days', { count })}
        onChange={setDays}
      />
      <Loaded read={read} height={420}>
        {(input) =>
          input.records.length === 0 ? (
            <Notice glyph={ChartColumn} title={t('export.empty')} hint={t('trends.emptyHint')} />
          ) : (
            <TrendSections input={input} />
          )
        }
      </Loaded>
    </Screen>
  );
}
