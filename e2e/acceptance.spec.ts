import { at, expect, test, TODAY } from './instructor';

async function memberWithClasses(api, total, times, status = 'scheduled') {
  const memberId = await api.create('members', { name: 'Hana Test' });
  const packageId = await api.create('packages', { memberId, total, startDate: TODAY });
  const classIds = [];
  for (const time of times) {
    classIds.push(await api.create('classes', { attendees: [{ memberId, packageId }], startAt: at(time), status }));
  }
  return { memberId, classIds };
}

test('check 1: empty start', async ({ app }) => {
  await expect(app.text('No classes today')).toBeVisible();
  await expect(app.button('Add class')).toBeVisible();
  await app.tab('Members');
  await expect(app.text('Add your first member')).toBeVisible();
  await app.page.goBack();
  await expect(app.text('No classes today')).toBeVisible();
});

test('check 2: add member', async ({ app, api }) => {
  await app.addMember('Hana Test', { 'Height (cm)': '165' });
  await app.addMember('Yuna Other');
  await expect(app.text('Hana Test')).toBeVisible();
  await app.page.getByLabel(/^Search/).fill('Hana');
  await expect(app.text('Yuna Other')).toBeHidden();
  await expect(app.text('Hana Test')).toBeVisible();
  await expect.poll(() => api.list('members')).toMatchObject([{ name: 'Hana Test', heightCm: 165 }, {}]);
});

test('check 3: today agenda', async ({ app }) => {
  await app.addMember('Hana Test');
  await app.startBooking('Hana Test', '15:00');
  await app.tap('Save');
  await expect(app.text('Scheduled')).toBeVisible();
  await expect(app.text(/3:00\sPM/)).toBeVisible();
  await app.text('Hana Test').click();
  await expect(app.text(/Reminder at .*2:30\sPM/)).toBeVisible();
});

test('check 4: package count', async ({ app, api }) => {
  const { memberId, classIds } = await memberWithClasses(api, 10, ['05:00', '06:00', '07:00', '08:00']);
  for (const [index, classId] of classIds.entries()) {
    await app.page.goto(`/classes/${classId}`);
    await app.tap(index < 3 ? 'Mark completed' : 'Mark no-show');
    await expect(app.button('Mark completed')).toBeHidden();
  }
  await app.page.goto(`/members/${memberId}`);
  await expect(app.text('6 of 10 remaining')).toBeVisible();
  await expect.poll(() => api.list('packages')).toMatchObject([{ used: 4, remaining: 6 }]);
});

test('check 5: package exhausted', async ({ app, api }) => {
  await memberWithClasses(api, 1, ['07:00'], 'completed');
  await app.page.reload();
  await expect(app.text('Hana Test')).toBeVisible();
  await app.startBooking('Hana Test', '15:00');
  await app.choose(/used up/i);
  await app.tap('Save');
  await expect(app.text('Package used up or expired')).toBeVisible();
  expect(await api.list('classes')).toHaveLength(1);
});

test('check 8: feedback', async ({ app, api }) => {
  const { memberId, classIds } = await memberWithClasses(api, 10, ['07:00'], 'completed');
  await app.page.goto(`/classes/${classIds[0]}`);
  await app.tap('Write feedback');
  await app.choose('4');
  await app.tap('Save');
  await expect(app.text('Feedback done')).toBeVisible();
  await app.page.goto(`/members/${memberId}/history`);
  await expect(app.text('Rating 4/5')).toBeVisible();
});

test('check 11: language', async ({ app }) => {
  await app.tab('Settings');
  await app.choose('日本語');
  await app.tab('今日');
  const [, month, day] = TODAY.split('-').map(Number);
  await expect(app.text(`${month}月${day}日`)).toBeVisible();
  await expect(app.text('今日のレッスンはありません')).toBeVisible();
  expect(await app.page.locator('body').innerText()).not.toMatch(/[a-z]/i);
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'ja');
});

test('check 12: cascade delete', async ({ app, api }) => {
  const { memberId, classIds } = await memberWithClasses(api, 10, ['07:00'], 'completed');
  const sections = {
    'class-feedback': { classId: classIds[0], rating: 4 },
    'private-notes': { body: '<p>Prefers mornings</p>' },
    'posture-assessments': { date: TODAY },
    'body-compositions': { date: TODAY, weightKg: 60 },
    meals: { date: TODAY, type: 'lunch', time: '12:00' },
  };
  for (const [kind, fields] of Object.entries(sections)) await api.create(kind, { memberId, ...fields });
  await app.page.goto(`/members/${memberId}`);
  await app.tap('Edit');
  await app.tap('More');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => api.list('members')).toEqual([]);
  await app.page.goto('/members');
  await expect(app.text('Add your first member')).toBeVisible();
  for (const kind of ['classes', 'packages', ...Object.keys(sections)]) expect(await api.list(kind)).toEqual([]);
});
