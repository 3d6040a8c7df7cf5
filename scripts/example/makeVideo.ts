import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { fonts } from "./fonts";

interface Video {
  colour: string;
  slides: [headline: string, caption: string][];
}

const [WIDTH, HEIGHT, MARGIN] = [960, 540, 64];
const SECONDS_A_SLIDE = 7;

function lettering(words: string, font: string, fontfile: string): sharp.OverlayOptions["input"] {
  const text = `<span foreground="white">${words.replaceAll("&", "&amp;")}</span>`;
  return { text: { text, font, fontfile, width: WIDTH - 2 * MARGIN, rgba: true } };
}

/** Which slide this is, as a row of bars. */
function steps(current: number, count: number): Buffer {
  const bars = Array.from({ length: count }, (_, index) => {
    return `<rect x="${index * 60}" width="48" height="8" rx="4" fill="white" opacity="${index <= current ? 1 : 0.3}"/>`;
  });
  return Buffer.from(`<svg width="${count * 60}" height="8">${bars.join("")}</svg>`);
}

export async function makeVideo({ colour, slides }: Video): Promise<Buffer> {
  const folder = mkdtempSync(path.join(tmpdir(), "slides-"));
  for (const [index, [headline, caption]] of slides.entries()) {
    await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: colour } })
      .composite([
        { input: steps(index, slides.length), left: MARGIN, top: 72 },
        { input: lettering(headline, "Noto Sans Bold 46", fonts.bold), left: MARGIN, top: 140 },
        { input: lettering(caption, "Noto Sans 40", fonts.regular), left: MARGIN, top: 240 },
      ])
      .toFile(path.join(folder, `${index}.png`));
  }
  const input = `-v error -framerate 1/${SECONDS_A_SLIDE} -i %d.png -vf fps=2 -t ${slides.length * SECONDS_A_SLIDE}`;
  const output = "-c:v libx264 -profile:v main -tune stillimage -crf 27 -pix_fmt yuv420p -movflags +faststart video.mp4";
  execFileSync("ffmpeg", `${input} -g ${2 * SECONDS_A_SLIDE} ${output}`.split(" "), { cwd: folder });
  const video = readFileSync(path.join(folder, "video.mp4"));
  rmSync(folder, { recursive: true });
  return video;
}
