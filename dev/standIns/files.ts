import { CHROMIUM_PAGE } from '../../src/domain/report/page';
import type { Files, MailDraft } from '../../src/services/files';
import { browserFolder } from './folder';
import { download, post } from './outbox';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

function showDraft({ subject, body, attachment }: MailDraft): void {
  const draft = Object.assign(document.createElement('aside'), { popover: 'auto', ariaLabel: 'Mail draft' });
  draft.textContent = `Subject: ${subject}\nAttached: ${attachment.name}\n\n${body}`;
  draft.style.cssText =
    'max-width: 320px; padding: 20px; border-radius: 12px; font: 15px/1.4 sans-serif; white-space: pre-wrap';
  draft.ontoggle = ({ newState }) => newState === 'closed' && draft.remove();
  document.body.append(draft);
  draft.showPopover();
}

function openPrintDialog(html: string): void {
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printout', srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

const documents = browserFolder('documents');

export const files: Files = {
  privateFolder: browserFolder('private'),
  openBackupFolder: async () => ({
    ...documents,
    async write(name, bytes) {
      await documents.write(name, bytes);
      download('backup', { name, bytes });
    },
  }),
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    return file.size > maxBytes
      ? 'tooLarge'
      : { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async mail(draft) {
    showDraft(draft);
    download('mail', draft.attachment);
    return 'unreported';
  },
  share: async (file) => download('share', file),
  pageSetup: CHROMIUM_PAGE,
  async print(name, html) {
    post('print', { name, bytes: new TextEncoder().encode(html) });
    openPrintDialog(html);
    return 'unreported';
  },
};
