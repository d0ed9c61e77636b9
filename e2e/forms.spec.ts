import { expect, PASSWORD, test } from './instructor';

test('bad input is explained beside its field, and a decimal comma is read rightly', async ({ app, api }) => {
  await app.tab('Members');
  await app.tap('Add member');
  await app.fill('Height (cm)', '16x');
  await app.tap('Save');
  await expect(app.text('This is required')).toBeVisible();
  await expect(app.text('Enter a number')).toBeVisible();
  await expect(app.page.getByLabel('Height (cm)')).toHaveValue('16x');
  await app.fill('Name', 'Hana Test');
  await app.fill('Height (cm)', '１６５,5');
  await app.tap('Save');
  await expect.poll(() => api.list('members')).toMatchObject([{ heightCm: 165.5 }]);
});

test('a form that she leaves keeps its draft', async ({ app }) => {
  await app.tab('Members');
  await app.tap('Add member');
  await app.fill('Goals', 'Core strength');
  await app.tap('Back');
  await app.tap('Add member');
  await expect(app.page.getByLabel('Goals')).toHaveValue('Core strength');
  await app.tap('Discard');
  await expect(app.page.getByLabel('Goals')).toHaveValue('');
});

test('signing out wipes the device, and signing in says what went wrong', async ({ app, context }) => {
  await app.tab('Settings');
  await app.text('Sign out').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => app.page.evaluate(() => indexedDB.databases())).toEqual([]);

  await app.fill('Email', app.email);
  await app.fill('Password', 'not her password');
  await app.tap('Sign in');
  await expect(app.text('Wrong email or password')).toBeVisible();
  await app.fill('Password', PASSWORD);
  await context.setOffline(true);
  await app.tap('Sign in');
  await expect(app.text('No connection')).toBeVisible();
  await context.setOffline(false);
  await app.tap('Sign in');
  await expect(app.text('No classes today')).toBeVisible();
});
