import { Device, expect, test } from './instructor';

test('the teaching day runs offline, survives a restart, and reaches a second device', async ({
  app,
  context,
  browser,
}) => {
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await app.page.reload();

  await app.addMember('Hana Test');
  await app.text('Hana Test').click();
  await app.text('Packages').click();
  await app.tap('Add package');
  await app.fill('Total sessions', '10');
  await app.tap('Save');
  await expect(app.text('10 of 10 remaining')).toBeVisible();
  await app.page.goto('/today');
  await app.startBooking('Hana Test', '15:00');
  await app.tap('Save');

  await app.tap('Prepare');
  await app.tap('Add memo');
  await app.page.locator('.ProseMirror').click();
  await app.tap('Bold');
  // The editor takes the focus back a frame after a toolbar button.
  await expect(app.page.locator('.ProseMirror')).toBeFocused();
  await app.page.keyboard.type('Left knee');
  await app.tap('Save');
  await expect(app.page.locator('b', { hasText: 'Left knee' })).toBeVisible();
  await expect(app.button('Add memo')).toBeVisible();

  await app.page.goto('/today');
  await app.text('Hana Test').click();
  await app.tap('Mark completed');
  await app.tap('Write feedback');
  await app.choose('4');
  await app.tap('Save');
  await expect(app.text('Feedback done')).toBeVisible();
  await app.page.goto('/members');
  await expect(app.text('Pending sync')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('Pending sync')).toBeHidden();
  const second = new Device(await (await browser.newContext()).newPage(), app.email);
  await second.enter('Sign in');
  await second.tab('Members');
  await second.text('Hana Test').click();
  await expect(second.text('9 of 10 remaining')).toBeVisible();
  await second.text('History').click();
  await expect(second.text('Rating 4/5')).toBeVisible();
  await second.page.context().close();
});

test('the later of two edits wins, and a notice can restore the other', async ({ app, api, context, browser }) => {
  const memberId = await api.create('members', { name: 'Hana Test' });
  const second = new Device(await (await browser.newContext()).newPage(), app.email);
  await second.enter('Sign in');
  for (const device of [app, second]) {
    await device.page.goto(`/members/${memberId}`);
    await device.tap('Edit');
  }

  await context.setOffline(true);
  await app.fill('Goals', 'Core strength');
  await app.tap('Save');
  await expect(app.text('Pending sync')).toBeVisible();
  await second.fill('Goals', 'Posture');
  await second.tap('Save');
  await expect.poll(() => api.list('members')).toMatchObject([{ goals: 'Posture' }]);

  await context.setOffline(false);
  await app.tap('Back');
  await app.text('Changed on two devices').click();
  await expect(app.text('Core strength')).toBeVisible();
  await app.tap('Restore the other');
  await expect.poll(() => api.list('members')).toMatchObject([{ goals: 'Core strength' }]);
  await second.page.context().close();
});
