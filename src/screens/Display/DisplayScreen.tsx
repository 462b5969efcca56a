import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { RangePicker } from '../../components/ui/RangePicker';
import { Section, SectionBlock } from '../../components/ui/Section';
import { useWording } from '../../context/wording';
import { TypeTicks } from './components/TypeTicks';
import { useDisplayChoices } from './hooks/useDisplayChoices';

/** Chooses what the graph and the list show. */
export function DisplayScreen() {
  const { t } = useWording();
  const { choices, choose, apply, cancel } = useDisplayChoices();
  const buttons = [
    { label: t('common.cancel'), onPress: cancel },
    { label: t('display.apply'), primary: true, onPress: apply },
  ];
  return (
    <Screen title={t('display.title')} footer={<ButtonRow buttons={buttons} />}>
      <Section glyph={ChartLine} title={t('display.graph')}>
        <TypeTicks value={choices.graphTypes} onChange={(graphTypes) => choose({ graphTypes })} />
      </Section>
      <Section glyph={CalendarRange} title={t('graph.range')}>
        <SectionBlock>
          <RangePicker value={choices.graphRange} onChange={(graphRange) => choose({ graphRange })} />
        </SectionBlock>
      </Section>
      <Section glyph={List} title={t('display.list')}>
        <TypeTicks value={choices.listTypes} onChange={(listTypes) => choose({ listTypes })} />
      </Section>
    </Screen>
  );
}
