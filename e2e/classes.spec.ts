import { at, expect, test, TODAY } from './instructor';

test('a cancelled class is rebooked, and its preparation note is offered for the new one', async ({ app, api }) => {
  const memberId = await api.create('members', { name: 'Hana Test' });
  const classId = await api.create('classes', { attendees: [{ memberId }], startAt: at('15:00') });
  await app.page.goto(`/classes/${classId}`);
  await app.tap('Prepare');
  await app.tap('Write preparation note');
  await app.fill('Plan', 'Footwork, then bridging');
  await app.tap('Save');
  await expect(app.button('Add memo')).toBeVisible();
  await app.tap('Back');
  await app.tap('Cancel class');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel class' }).click();
  await app.tap('Rebook');
  await app.tap('Save');
  await expect(app.button('Rebook')).toBeVisible();

  await app.page.goto(`/members/${memberId}`);
  await app.tap('Prepare next class');
  await app.tap('Use for this class');
  await expect(app.button('Write preparation note')).toBeHidden();
  await expect(app.text('Footwork, then bridging')).toBeVisible();
});

test('sessions taught beyond a package move to the next one', async ({ app, api }) => {
  const memberId = await api.create('members', { name: 'Hana Test' });
  const packageId = await api.create('packages', { memberId, total: 1, startDate: TODAY });
  const attendees = [{ memberId, packageId }];
  const classId = await api.create('classes', { attendees, startAt: at('07:00') });
  await api.create('classes', { attendees, startAt: at('06:00'), status: 'completed' });
  await api.create('class-feedback', { classId, memberId, rating: 4 });
  await api.create('packages', { memberId, total: 10, startDate: TODAY });
  await app.page.goto(`/members/${memberId}/packages`);
  await app.tap('Move to the next package');
  await expect(app.text('9 of 10 remaining')).toBeVisible();
  await expect(app.text('Taught beyond')).toBeHidden();
});
