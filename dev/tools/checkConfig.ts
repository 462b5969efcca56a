// Reads the resolved Expo config, and fails if a release could reach the network or Android's cloud backup.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import lock from '../../package-lock.json';

type Element = { $: Record<string, string> };

function resolve(variant: string) {
  const env = { ...process.env, APP_VARIANT: variant };
  const config = JSON.parse(
    execSync('npm run -s expo -- config --type introspect --json', { env, encoding: 'utf8' }),
  );
  const manifest: Record<string, Element[]> = config._internal.modResults.android.manifest.manifest;
  const permissions = (isRemoved: boolean) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name']);
  return { asked: permissions(false), removed: permissions(true), application: manifest.application?.[0]?.$ };
}

/** A library's own manifest is merged in at build time, so what it asks for must be removed by name. */
const askedByLibraries = Object.keys(lock.packages)
  .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync)
  .flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
      ([, name]) => name,
    ),
  );

const release = resolve('release');
assert.deepEqual(
  [...release.asked, ...askedByLibraries.filter((name) => !release.removed.includes(name))],
  [],
  'A release asks for a permission',
);
assert.ok(release.removed.includes('android.permission.INTERNET'), 'A release does not give up INTERNET');
assert.equal(release.application?.['android:allowBackup'], 'false');
assert.deepEqual(resolve('development').asked, ['android.permission.INTERNET']);
console.log(
  'A release asks for no Android permission and has allowBackup off. A development build can reach Metro.',
);
