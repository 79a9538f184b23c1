import { createSampleData } from '../../dev/sampleData';
import { TEST_TIME } from '../../src/testing/records';
import { test } from './capture';

test('home', async ({ app, capture }) => {
  await capture('home-empty');
  await app.seed(createSampleData(new Date(TEST_TIME)));
  await capture('home-filled');
});

test('home with an overdue table and an unreadable record', async ({ app, capture }) => {
  await app.page.evaluate(() => window.preview.storage.setMany({ 'calculation:damaged': '{' }));
  await app.setControls({ startTime: '2099-07-21T15:00:00Z' });
  await app.restart();
  await capture('home-warnings');
});

test('start-up', async ({ app, t, capture }) => {
  await app.setControls({ faults: ['storageStall'] });
  await app.page.reload();
  await app.page.getByRole('progressbar').waitFor();
  await capture('startup-loading');
  await app.setControls({ faults: ['storageRead'] });
  await app.page.reload();
  await app.getButton(t('actions.retry')).waitFor();
  await capture('startup-failed');
});
