import { test as base, expect } from '@playwright/test';
import { drive } from '../../dev/tools/driver';
import { serveBuild } from '../../dev/tools/serve';

export { expect };

/**
 * `app` is the production build, opened with `query` on 20 March 2026 at `time`. Every test fails on
 * anything in the console, and on any request for more than the app's own files.
 */
export const test = base.extend({
  query: ['', { option: true }],
  time: ['20:00', { option: true }],

  server: [
    async ({ browserName: _ }, provide) => {
      const server = await serveBuild('dev/dist');
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, server, query, time }, provide) => {
    const complaints = [];
    page.on('console', (message) => complaints.push(message.text()));
    page.on('pageerror', (error) => complaints.push(error.message));
    context.on('request', (request) => {
      const isOwnFile = request.method() === 'GET' && new URL(request.url()).origin === server.url;
      if (!isOwnFile) complaints.push(request.url());
    });
    await page.clock.setFixedTime(new Date(`2026-03-20T${time}:00+09:00`));
    await page.goto(`${server.url}/${query}`);
    await page.getByTestId('top-card').waitFor({ timeout: 60_000 });
    await provide(drive(page));
    expect(complaints).toEqual([]);
  },
});
