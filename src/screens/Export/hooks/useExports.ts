import MailX from 'lucide-react-native/icons/mail-x';
import { ask } from '../../../components/flows/ask';
import { withProgress } from '../../../components/flows/withProgress';
import { useAction } from '../../../context/action';
import { useProfile } from '../../../context/profile';
import { useServices } from '../../../context/services';
import { useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import { csvName, exportName, toCsv } from '../../../domain/csv';
import type { Period } from '../../../domain/days';

import { reportHtml } from '../../../domain/report/report';
import { readForTrends, readInSteps } from '../../../services/logbook/queries';

/** Makes the period's CSV or PDF and hands it over. It says only what the system reports. */
export function useExports(period: Period) {
  const { files } = useServices();
  const { logbook } = useStorage();
  const profile = useProfile();
  const wording = useWording();
  const { run } = useAction();
  const { t } = wording;
  const { settings } = profile;

  const prepareCsv = () =>
    withProgress(t('export.preparing'), async (onProgress) => ({
      name: csvName(period, settings),
      bytes: new TextEncoder().encode(toCsv(await readInSteps(logbook, period, onProgress), profile)),
      mimeType: 'text/csv',
    }));

  async function mailCsv() {
    const attachment = await prepareCsv();
    const subject = t('report.title', { period: wording.period(period) });
    const body = `${subject}\n${t('export.units', { glucose: settings.glucoseUnit, weight: settings.weightUnit })}`;
    const outcome = await files.mail({ subject, body, attachment }).catch(() => 'unavailable' as const);
    if (outcome === 'unavailable') {
      const question = { glyph: MailX, title: t('export.noMail'), message: t('export.noMailMessage') };
      if (await ask({ ...question, answers: [{ value: true, label: t('export.share') }] }))
        await files.share(attachment);
    } else if (outcome !== 'unreported')
      showToast(t(`export.mail.${outcome}`), outcome === 'sent' ? 'success' : 'info');
  }

  async function createPdf() {
    const html = await withProgress(t('export.preparing'), async (onProgress) =>
      reportHtml({
        ...(await readForTrends(logbook, period, onProgress)),
        profile,
        wording,
        setup: files.pageSetup,
      }),
    );
    const outcome = await files.print(`${exportName(period)}.pdf`, html);
    if (outcome !== 'unreported')
      showToast(t(`export.print.${outcome}`), outcome === 'printed' ? 'success' : 'info');
  }

  return {
    mailCsv: () => run(mailCsv, t('export.csvFailed')),
    shareCsv: () => run(async () => files.share(await prepareCsv()), t('export.csvFailed')),
    createPdf: () => run(createPdf, t('export.pdfFailed')),
  };
}
