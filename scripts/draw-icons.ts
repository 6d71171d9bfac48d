// Draws the icon, three grades against the pass mark, in each size that the app needs.
import sharp from "sharp";
import { PALETTES } from "@/constants/theme";

const { page, ink, accent } = PALETTES.dark;

const MARK = `
  <rect x="22" y="58" width="14" height="20" rx="3" fill="${ink}"/>
  <rect x="43" y="42" width="14" height="36" rx="3" fill="${ink}"/>
  <rect x="64" y="22" width="14" height="56" rx="3" fill="${accent}"/>
  <path d="M23.5 33h34" stroke="${accent}" stroke-width="3" stroke-linecap="round" stroke-dasharray="4.5 5.3"/>`;

function draw(file: string, size: number, ground: string, markScale: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">${MARK}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toFile(`src/assets/${file}`);
}

const tile = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${page}"/>`;

void Promise.all([
  draw("icon.png", 1024, tile(0), 1),
  // Android masks an adaptive icon, and a splash icon, to a circle.
  draw("adaptive-icon.png", 1024, "", 0.72),
  draw("splash-icon.png", 512, tile(50), 0.9),
  draw("favicon.png", 96, tile(22), 1.1),
]);
