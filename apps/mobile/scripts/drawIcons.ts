// Draws the app's icon, splash picture and favicon into assets/.
import sharp from "sharp";
import { palettes } from "../src/theme/palettes";

const { "primary-fill": blue, "on-fill": white } = palettes.light;

/** An open book with a tick on its right page, centred on a 100 by 100 canvas. */
const book = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${white}" opacity="0.78" d="M48 33C41 28 32 26.5 23 27q-2 .2-2 2.2v37.6q0 2.2 2.2 2.2C32 68.6 41 70 48 75z"/>
    <path fill="${white}" d="M52 33C59 28 68 26.5 77 27q2 .2 2 2.2v37.6q0 2.2-2.2 2.2C68 68.6 59 70 52 75z"/>
    <path fill="none" stroke="${blue}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round" d="M58.5 50l5 5 9-12"/>
  </g>`;
const tile = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${blue}"/>`;

const pictures = [
  { name: "icon", size: 1024, shapes: tile(0) + book(1) },
  { name: "icon-foreground", size: 1024, shapes: book(0.72) },
  { name: "splash", size: 512, shapes: tile(24) + book(1) },
  { name: "favicon", size: 48, shapes: tile(24) + book(1.2) },
];

for (const { name, size, shapes } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
