import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createSampleData } from '../dev/sampleData';
import { TEST_TIME } from '../src/testing/records';
import { type AppDriver, test } from './support/app';
import { chooseTextFile } from './support/backupFiles';

async function openBackup(app: AppDriver) {
  await app.openTab('Settings');
  await app.press('Backup');
}

function readStorage(app: AppDriver) {
  return app.page.evaluate(async () => {
    const { storage } = window.preview;
    return storage.getMany(await storage.getAllKeys());
  });
}

/** Exports the sample data, then erases it, as when the user moves to a new phone. */
async function exportAndErase(app: AppDriver) {
  await app.seed(createSampleData(new Date(TEST_TIME)));
  await openBackup(app);
  const download = app.page.waitForEvent('download');
  await app.press('Save file');
  const text = await readFile(await (await download).path(), 'utf8');
  const storedValues = await readStorage(app);
  await app.page.evaluate(
    keys => window.preview.storage.removeMany(keys),
    Object.keys(storedValues),
  );
  await app.restart();
  await openBackup(app);
  return { text, storedValues };
}

test('a backup saved again on Windows restores every stored value', async ({ app }) => {
  const { text, storedValues } = await exportAndErase(app);
  const indentedText = JSON.stringify(JSON.parse(text), null, 4);

  await chooseTextFile(app, 'Choose file', `\ufeff${indentedText.replaceAll('\n', '\r\n')}`);
  await expect(app.getText('5 new')).toBeVisible();
  await app.press('Import');

  await expect(app.getText('Backup imported')).toBeVisible();
  expect(await readStorage(app)).toEqual(storedValues);
});

test('a truncated backup is refused and changes nothing', async ({ app }) => {
  const { text } = await exportAndErase(app);

  await chooseTextFile(app, 'Choose file', text.slice(0, text.length / 2));

  await expect(app.getText(/incomplete or damaged/)).toBeVisible();
  expect(await readStorage(app)).toEqual({});
});
