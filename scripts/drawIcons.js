// Draws the app's icon, splash and favicon into assets/: node scripts/drawIcons.js
const { join } = require('node:path');

const { launchChromium } = require('./chromium');

// An arrow dropping into a tray, centred on the origin of a 100-unit square.
const MARK = `
  <linearGradient id="tray" x2="0" y2="1">
    <stop stop-color="#FF7500"/><stop offset="1" stop-color="#FF4D00"/>
  </linearGradient>
  <path fill="url(#tray)" d="M-30 5a4 4 0 0 1 4-4h8a4 4 0 0 1 3.4 1.9l3.2 5.2a4 4 0 0 0 3.4 1.9h16
    a4 4 0 0 0 3.4-1.9l3.2-5.2a4 4 0 0 1 3.4-1.9h8a4 4 0 0 1 4 4v14a9 9 0 0 1-9 9h-42a9 9 0 0 1-9-9z"/>
  <path fill="none" stroke="#FAFAFA" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"
    d="M0-27v25M-11-12.5l11 11 11-11"/>`;

const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="#373737"/>`;

const PICTURES = [
  { name: 'icon', pixels: 1024, behind: ground(0), scale: 1 },
  // Android's masks keep only the middle 61% of an adaptive icon.
  { name: 'adaptive-icon', pixels: 1024, behind: '', scale: 0.7 },
  { name: 'splash', pixels: 512, behind: '', scale: 1.2 },
  { name: 'favicon', pixels: 48, behind: ground(20), scale: 1.25 },
];

async function main() {
  const browser = await launchChromium();
  for (const { name, pixels, behind, scale } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">
        ${behind}<g transform="scale(${scale})">${MARK}</g></svg>`,
    );
    await page.screenshot({ path: join(__dirname, `../assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

main();
