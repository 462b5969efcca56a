import { useRestore } from '../../../components/flows/useRestore';
import { OverlayHost } from '../../../components/layout/OverlayHost';
import { Button } from '../../../components/ui/Button';
import { useWording } from '../../../context/wording';
import { Failure } from './Failure';

interface UnopenedProps {
  cause: 'unreadable' | 'newer';
  relaunch(): void;
}

/** A logbook that failed to open. A newer one is not damaged, so no restore is offered over it. */
export function Unopened({ cause, relaunch }: UnopenedProps) {
  const { t } = useWording();
  const { restorePicked } = useRestore({ relaunch });
  return (
    <OverlayHost>
      <Failure cause={cause} onRetry={relaunch}>
        {cause === 'unreadable' && <Button label={t('restore.start')} onPress={restorePicked} />}
      </Failure>
    </OverlayHost>
  );
}
