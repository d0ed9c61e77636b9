import { gzipSync } from 'node:zlib';
import { expect, test } from './instructor';

test('at most 350 kB gzipped is loaded before Today', async ({ app, request }) => {
  await expect(app.text('No classes today')).toBeVisible();
  const assets = await app.page.evaluate(() =>
    [...document.querySelectorAll('script[src], link[href]')].map((element) => element.src ?? element.href),
  );
  const sizes = await Promise.all(assets.map(async (url) => gzipSync(await (await request.get(url)).body()).length));
  expect(sizes.length).toBeGreaterThan(1);
  // Her language's strings load on demand, and are far smaller than this allowance.
  const strings = 10_000;
  expect(sizes.reduce((total, size) => total + size, strings)).toBeLessThan(350_000);
});
