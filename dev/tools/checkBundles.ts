// Reads the exported phone bundles' source maps, and fails if any tooling got into them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
const megabytes = (bytes: Buffer) => `${(bytes.length / 1e6).toFixed(2)} MB`;

for (const platform of ['ios', 'android']) {
  const bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const under = (folders: string) => sources.filter((source) => new RegExp(`^/?(${folders})/`).test(source));

  assert.notEqual(under('src/services/device').length, 0, `The ${platform} bundle lacks the device services`);
  assert.deepEqual(under('dev|test|bench'), [], `The ${platform} bundle holds tooling`);
  const code = readFileSync(bundle);
  console.log(
    `${platform}: ${megabytes(code)}, ${megabytes(gzipSync(code))} gzipped, nothing from dev/, test/ or bench/`,
  );
}
