import { useState } from 'react';
import { useWording } from '../../context/wording';
import { Button } from './Button';
import { SectionBlock } from './Section';

const STEP = 30;

/** The start of a list that may be long, and the section row that lengthens it. */
export function useShowMore<T>(items: readonly T[], atFirst: number) {
  const { t } = useWording();
  const [limit, setLimit] = useState(atFirst);
  return {
    shown: items.slice(0, limit),
    more: items.length > limit && (
      <SectionBlock>
        <Button small label={t('common.showMore')} onPress={() => setLimit(limit + STEP)} />
      </SectionBlock>
    ),
  };
}
