import { expect, test } from './support/fixtures';

test('the controls are hidden in a phone-sized viewport', async ({ app, page }) => {
  await expect(app.getButton('Sign in')).toBeVisible();

  await expect(page.getByLabel('Preview controls')).toBeHidden();
});

test('device conditions survive a restart', async ({ app, page }) => {
  await app.signIn();
  await app.setDeviceConditions({ networkType: 'none' });

  await page.reload();

  await app.openTab('Sync');
  await expect(app.getByLabel('Network Offline')).toBeVisible();
});

test('a switch that is on has a white thumb, as on a phone', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Settings');

  const thumb = page.getByRole('switch', { checked: true }).locator('div:has(+ input)');

  await expect(thumb).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test.describe('in a desktop viewport', () => {
  test.use({ viewport: { width: 1280, height: 844 } });

  test('the network control changes the network type', async ({ app, page }) => {
    await app.signIn();
    await app.openTab('Sync');

    await page.getByRole('radio', { name: 'Mobile data' }).check();

    await expect(app.getByLabel('Network Mobile data')).toBeVisible();
  });

  test('Reinstall app deletes the session', async ({ app }) => {
    await app.signIn();

    await app.pressButton('Reinstall app');

    await expect(app.getButton('Sign in')).toBeVisible();
  });
});
