// Renders the app icons and launch logos into android/ and ios/. Needs rsvg-convert.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  createSvg,
  drawBackground,
  drawLogo,
  drawMonochromeLogo,
} = require('./iconArtwork');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Faceplate/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 288;

function writePng(relativePath, sizePx, svg, extraArguments = []) {
  const outputPath = path.join(PROJECT_ROOT, `${relativePath}.png`);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync(
    'rsvg-convert',
    ['--width', String(sizePx), '--output', outputPath, ...extraArguments],
    { input: svg },
  );
}

const createLaunchLogo = scheme => createSvg(120, drawLogo(scheme));

function writeAndroidImages() {
  const legacyIcon = createSvg(78, drawBackground(16, 72) + drawLogo('dark'));
  const layers = {
    background: drawBackground(),
    foreground: drawLogo('dark'),
    monochrome: drawMonochromeLogo(),
  };
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const iconPath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    writePng(iconPath, 48 * scale, legacyIcon);
    for (const [name, content] of Object.entries(layers)) {
      writePng(`${iconPath}_${name}`, 108 * scale, createSvg(108, content));
    }
    writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification`,
      24 * scale,
      createSvg(60, drawMonochromeLogo()),
    );
  }
  const directories = {
    light: 'drawable-xxhdpi',
    dark: 'drawable-night-xxhdpi',
  };
  for (const [scheme, directory] of Object.entries(directories)) {
    writePng(
      `${ANDROID_RESOURCES}/${directory}/launch_logo`,
      LAUNCH_LOGO_POINTS * ANDROID_SCALES.xxhdpi,
      createLaunchLogo(scheme),
    );
  }
}

function writeIosImages() {
  // The App Store rejects an icon with an alpha channel.
  const opaqueArguments = ['--background-color', 'black'];
  const icons = {
    AppIcon: drawBackground(0, 72) + drawLogo('dark'),
    'AppIcon-tinted': drawMonochromeLogo(),
  };
  for (const [name, content] of Object.entries(icons)) {
    const iconPath = `${IOS_ASSETS}/AppIcon.appiconset/${name}`;
    writePng(iconPath, 1024, createSvg(70, content), opaqueArguments);
  }
  for (const scheme of ['light', 'dark']) {
    for (const scale of [2, 3]) {
      writePng(
        `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo-${scheme}@${scale}x`,
        LAUNCH_LOGO_POINTS * scale,
        createLaunchLogo(scheme),
      );
    }
  }
}

writeAndroidImages();
writeIosImages();
