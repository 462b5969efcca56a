// In a browser only one worker can hold the database's files, and one failed open breaks
// expo-sqlite until the page is reloaded. So nothing is opened until this tab is alone.

const SQLITE_FOLDER = 'expo-sqlite';

function holdLock(): Promise<void> {
  return new Promise((granted) => {
    void navigator.locks.request('sevenpoint-database', () => {
      granted();
      return new Promise(() => undefined);
    });
  });
}

/** The worker of a closed or reloaded page lets go of its files a moment after the page does. */
async function filesAreFree(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(SQLITE_FOLDER, { create: true });
  const probes: Promise<void>[] = [];
  for await (const entry of folder.values()) {
    // A stream that is aborted leaves the file as it was.
    if (entry.kind === 'file') probes.push(entry.createWritable().then((stream) => stream.abort()));
  }
  return (await Promise.allSettled(probes)).every(({ status }) => status === 'fulfilled');
}

async function waitUntilAlone(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent = 'Sevenpoint is open in another tab. Close that tab to continue here.';
  notice.style.cssText = 'position: fixed; inset: 40% 24px auto; font: 18px sans-serif; text-align: center';
  const timer = setTimeout(() => document.body.append(notice), 1000);

  await holdLock();
  while (!(await filesAreFree())) await new Promise((resume) => setTimeout(resume, 30));
  clearTimeout(timer);
  notice.remove();
}

export const soleAccess = waitUntilAlone();
