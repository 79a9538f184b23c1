import type { AppDriver } from './app';

/** Presses `buttonName` and answers the file chooser with a file that holds `text`. */
export async function chooseTextFile(app: AppDriver, buttonName: string, text: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
