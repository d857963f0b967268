// Draws the app's mark, a mirror ball lit like a crescent moon, and writes every size of it.
// Run from the repository's root: node mobile/scripts/drawIcons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const RADIUS = 300;
const ROWS = 9;
const TILT = -18;
const SHADES = ['#3A2E56', '#55447C', '#8B7AB8', '#C9A0B8', '#F5E6E8', '#FFFFFF'];

const onBall = (lat, lng) => [
  Math.cos(lat) * Math.sin(lng),
  Math.sin(lat),
  Math.cos(lat) * Math.cos(lng),
];

function tile(row, column) {
  const step = Math.PI / ROWS;
  const [lat, lng] = [row, column].map((index) => (index + 0.5) * step - Math.PI / 2);
  const [x, y, z] = onBall(lat, lng);
  const light = -0.92 * x + 0.22 * y - 0.1 * z + 0.07 * Math.sin(row * 12.9 + column * 7.3);
  const shade = Math.min(SHADES.length - 1, Math.max(0, Math.round(1.9 + light * 4.6)));
  const half = step * 0.44;
  const along = [-1, -0.5, 0, 0.5, 1];
  const outline = [...along.map((t) => [t, -1]), ...along.map((t) => [-t, 1])]
    .map(([dLat, dLng]) => onBall(lat + dLat * half, lng + dLng * half))
    .map(([px, py]) => `${(px * RADIUS).toFixed(1)},${(py * RADIUS).toFixed(1)}`);
  return { shade, points: outline.join(' ') };
}

const tiles = Array.from({ length: ROWS * ROWS }, (_, index) =>
  tile(Math.floor(index / ROWS), index % ROWS),
);

const sparkle = (x, y, size) =>
  `<path transform="translate(${x} ${y}) scale(${size})" fill="#fff" d="M0-1Q.12-.12 1 0Q.12.12 0 1Q-.12.12-1 0Q-.12-.12 0-1"/>`;

const ball = (paint) =>
  `<g transform="rotate(${TILT})">${tiles.map(({ shade, points }) => `<polygon points="${points}" ${paint(shade)}/>`).join('')}</g>` +
  sparkle(215, -215, 105) +
  sparkle(325, -75, 42);

const coloured = ball((shade) => `fill="${SHADES[shade]}"`);
const white = ball((shade) => `fill="#fff" opacity="${0.3 + shade * 0.14}"`);
const sky = `<linearGradient id="sky" x2="0.4" y2="1"><stop stop-color="#33284C"/><stop offset="1" stop-color="#141416"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>`;

/** `span` is how much of the drawing's space the file covers, so a larger one leaves more margin. */
function write(path, pixels, span, drawing) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (drawing.startsWith(sky) ? image.removeAlpha() : image.png({ palette: true })).toFile(
    fileURLToPath(new URL(path, import.meta.url)),
  );
}

await Promise.all([
  write('../assets/icon.png', 1024, 920, sky + coloured),
  write('../assets/mark.png', 512, 760, coloured),
  write('../assets/adaptive-icon.png', 1024, 1400, coloured),
  write('../assets/monochrome-icon.png', 1024, 1400, white),
  write('../assets/notification-icon.png', 96, 760, white),
  write('../public/icon.png', 256, 920, sky + coloured),
]);
