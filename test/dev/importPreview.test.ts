import { spawnSync } from 'node:child_process';

const run = (...options) =>
  spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'dev/tools/importPreview.ts',
      require.resolve('../samples/ambiguous.csv'),
      ...options,
    ],
    { encoding: 'utf8' },
  );

it('exits 2 and names the open questions', () => {
  expect(run()).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(/--dates dmy\|mdy.*--glucose/s),
  });
});

it('prints the logbook as CSV once they are answered', () => {
  expect(run('--dates', 'dmy', '--glucose', 'mmol/L', '--map', 'bedtime=3')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('"2026-04-03","bedtime","glucose","","396"'),
  });
});
