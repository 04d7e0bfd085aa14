// Draws the app icon, the adaptive icon and the splash logo: star trails around the pole star.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/brand');
const SIZE = 1024;

// [radius, start angle in degrees, sweep in degrees, colour, opacity]
const TRAILS = [
  [200, 205, 105, '#fafafa', 0.9],
  [200, 15, 105, '#8fb0e8', 0.75],
  [285, 285, 95, '#34d399', 0.9],
  [285, 145, 85, '#8fb0e8', 0.6],
  [285, 50, 60, '#fafafa', 0.4],
  [370, 215, 80, '#8fb0e8', 0.45],
  [370, 330, 75, '#fafafa', 0.35],
  [370, 105, 80, '#fbbf24', 0.55],
];

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#070b1f"/><stop offset="0.55" stop-color="#1b2560"/>
    <stop offset="0.84" stop-color="#7a4a7c"/><stop offset="1" stop-color="#f59e4b"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#fbbf24" stop-opacity="0.6"/>
    <stop offset="1" stop-color="#fbbf24" stop-opacity="0"/>
  </radialGradient>
</defs>`;
const SKY = `<rect width="${SIZE}" height="${SIZE}" fill="url(#sky)"/>`;
const PYRAMID = `<path d="M512 640 130 1024H640Z" fill="#1a1726"/>
  <path d="M512 640 640 1024H894Z" fill="#07080d"/>`;
const POLE_STAR = `<circle r="170" fill="url(#glow)"/>
  <path d="M0-140Q14-14 140 0Q14 14 0 140Q-14 14-140 0Q-14-14 0-140Z" fill="#fde9a9"/>`;

function drawTrail([radius, startDeg, sweepDeg, color, opacity]) {
  const sweepRad = (sweepDeg * Math.PI) / 180;
  const end = `${radius * Math.cos(sweepRad)} ${radius * Math.sin(sweepRad)}`;
  return `<g transform="rotate(${startDeg})" opacity="${opacity}">
    <path d="M${radius} 0A${radius} ${radius} 0 0 1 ${end}" fill="none" stroke="${color}"
      stroke-width="14" stroke-linecap="round"/>
    <circle cx="${radius}" r="16" fill="${color}"/>
  </g>`;
}

function drawLogo(centerY, scale) {
  const transform = `translate(${SIZE / 2} ${centerY}) scale(${scale})`;
  return `<g transform="${transform}">${TRAILS.map(drawTrail).join('')}${POLE_STAR}</g>`;
}

function renderSvg(content) {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${DEFINITIONS}${content}</svg>`));
}

const IMAGES = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderSvg(SKY + drawLogo(440, 1) + PYRAMID).removeAlpha(),
  // Android launchers show only the central 61% of an adaptive icon.
  'adaptive-foreground.png': renderSvg(drawLogo(SIZE / 2, 0.76)),
  'adaptive-background.png': renderSvg(SKY),
  'splash-logo.png': renderSvg(drawLogo(SIZE / 2, 1.3)).resize(720),
};

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, image] of Object.entries(IMAGES)) {
  image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
