import type { NamedFile } from '../../src/services/files';

type Kind = 'mail' | 'share' | 'print' | 'backup';

declare global {
  interface Window {
    /** Everything that has left the app, for tests to read. */
    outbox: { kind: Kind; name: string; readonly base64: string }[];
  }
}

window.outbox = [];

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += 0x8000)
    binary += String.fromCharCode(...bytes.subarray(start, start + 0x8000));
  return btoa(binary);
}

export function post(kind: Kind, { name, bytes }: NamedFile): void {
  document.body.dataset.sent = String(window.outbox.length + 1);
  window.outbox.push({
    kind,
    name,
    get base64() {
      return toBase64(bytes);
    },
  });
}

export function download(kind: Kind, file: NamedFile): void {
  post(kind, file);
  const href = URL.createObjectURL(new Blob([file.bytes as Uint8Array<ArrayBuffer>]));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}
