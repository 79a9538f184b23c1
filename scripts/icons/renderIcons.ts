/** Writes the launcher icons, assets/icon.png and the splash screen from artwork.ts. */
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { ARTWORK, NAVY } from './artwork';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = path.join(PROJECT_DIRECTORY, 'android/app/src/main/res');
const IOS_ICON = path.join(
  PROJECT_DIRECTORY,
  'ios/FreteFirme/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICONS = [
  { name: 'ic_launcher', svg: ARTWORK.rounded, sizeDp: 48 },
  { name: 'ic_launcher_round', svg: ARTWORK.circle, sizeDp: 48 },
  { name: 'ic_launcher_background', svg: ARTWORK.adaptiveBackground, sizeDp: 108 },
  { name: 'ic_launcher_foreground', svg: ARTWORK.adaptiveForeground, sizeDp: 108 },
  { name: 'ic_launcher_monochrome', svg: ARTWORK.adaptiveMonochrome, sizeDp: 108 },
];

const SPLASH_LOGO_WIDTH_DP = 112;

function rasterizeSvg(svg: string, sizePx: number) {
  return sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 });
}

async function renderAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const outputDirectory = path.join(ANDROID_RESOURCES, `mipmap-${density}`);
    await mkdir(outputDirectory, { recursive: true });
    for (const { name, svg, sizeDp } of ANDROID_ICONS) {
      await rasterizeSvg(svg, sizeDp * scale).toFile(path.join(outputDirectory, `${name}.png`));
    }
  }
}

/** Runs react-native-bootsplash's generator, which updates both native projects. */
async function renderSplashScreen(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'splash-'));
  try {
    const logoPath = path.join(temporaryDirectory, 'source.png');
    await rasterizeSvg(ARTWORK.rounded, 1024).toFile(logoPath);
    execFileSync(
      'npx',
      [
        'react-native-bootsplash',
        'generate',
        logoPath,
        '--platforms=android,ios',
        `--background=${NAVY}`,
        `--logo-width=${SPLASH_LOGO_WIDTH_DP}`,
        // These assets serve only a JavaScript hide animation, which the app does not have.
        `--assets-output=${temporaryDirectory}`,
      ],
      { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
    );
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function renderIcons(): Promise<void> {
  await renderAndroidIcons();
  // App Store Connect rejects an icon that has an alpha channel.
  await rasterizeSvg(ARTWORK.square, 1024).removeAlpha().toFile(IOS_ICON);
  await rasterizeSvg(ARTWORK.rounded, 256).toFile(path.join(PROJECT_DIRECTORY, 'assets/icon.png'));
  await renderSplashScreen();
}

renderIcons();
