import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { openEntry } from '../../../../components/flows/navigation';
import { Sheet } from '../../../../components/layout/Sheet';
import { AppText } from '../../../../components/ui/AppText';
import { ButtonRow } from '../../../../components/ui/ButtonRow';
import { Segments } from '../../../../components/ui/Choices';
import { Loaded } from '../../../../components/ui/Loaded';
import { useClock, useDoseDay, useToday } from '../../../../context/clock';
import { present, useDismiss } from '../../../../context/overlays';
import { useProfile } from '../../../../context/profile';
import { useRead } from '../../../../context/storage';
import { useWording } from '../../../../context/wording';
import { shiftDay, timeOf, type Day } from '../../../../domain/days';
import { DOSE_TYPES } from '../../../../domain/medications';
import { doseSlotAt } from '../../../../domain/slots';
import { dosesOn, learningPeriod } from '../../../../domain/usualDoses';
import { SlotDosesCard } from './SlotDosesCard';

/** Answers "did I take it?" for today and yesterday, and logs a slot's usual doses in one tap. */
function DosesSheet() {
  const { t, nearDay } = useWording();
  const { medications } = useProfile();
  const dismiss = useDismiss();
  // It follows the clock: left open overnight, it must not show yesterday's doses as today's.
  const [today, doseDay] = [useToday(), useDoseDay()];
  const currentSlot = useClock((now) => doseSlotAt(timeOf(now)));
  const days = [shiftDay(today, -1), today];
  const [chosenDay, setDay] = useState<Day>();
  const day = days.find((one) => one === chosenDay) ?? doseDay;
  const isCatchingUp = day !== doseDay;
  const read = useRead(
    ['doseHistory', day],
    async (logbook) => ({ day, records: await logbook.readPeriod(learningPeriod(day), DOSE_TYPES) }),
    { keepLast: true },
  );

  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  function scrollOnceTo({ nativeEvent }: LayoutChangeEvent) {
    if (!hasScrolled.current) scroller.current?.scrollTo({ y: nativeEvent.layout.y - 4, animated: false });
    hasScrolled.current = true;
  }

  const dayChoice = (
    <Segments
      label={t('common.date')}
      options={days}
      value={day}
      labelOf={(date) => nearDay(date, today) ?? date}
      onChange={(date) => setDay(date === doseDay ? undefined : date)}
    />
  );
  const otherDoses = DOSE_TYPES.map((type) => ({
    label: t(`doses.other.${type}`),
    small: true,
    onPress: () => openEntry({ type, date: day }),
  }));

  return (
    <Sheet title={t('doses.title')} pinned={dayChoice} scrollRef={scroller}>
      <Loaded read={read} height={320}>
        {(shown) =>
          dosesOn(shown.day, shown.records, medications).map((doses) => {
            const isCurrent = !isCatchingUp && doses.slot === currentSlot;
            return (
              <SlotDosesCard
                key={shown.day + doses.slot}
                {...doses}
                isCurrent={isCurrent}
                onLayout={isCurrent ? scrollOnceTo : undefined}
                onLogged={() => isCatchingUp || dismiss()}
              />
            );
          })
        }
      </Loaded>
      <AppText variant="detail" color="muted">
        {t('doses.source')}
      </AppText>
      <ButtonRow buttons={otherDoses} />
    </Sheet>
  );
}

export const openDoses = (): void => void present(() => <DosesSheet />);
