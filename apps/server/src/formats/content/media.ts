// What the files themselves say: a video's length, and a picture at the size that phones show.
// The libraries load on first use, since most commands and every server start need none of them.
import { UnreadableFile } from "../unreadableFile";

const STATED_LENGTH_SLACK_SEC = 3;

const pictureBounds = { cover: 800, question: 1_600 };
export type PictureUse = keyof typeof pictureBounds;

export interface VideoFacts {
  durationSec: number;
  playsOnEveryPhone: boolean;
}

export async function readVideo(path: string): Promise<VideoFacts> {
  const { FilePathSource, Input, MP4, QTFF, WEBM } = await import("mediabunny");
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    const track = await input.getPrimaryVideoTrack();
    const seconds = await input.computeDuration();
    if (!track || !(seconds > 0)) throw new Error("No picture");
    // A copy that broke off still states its whole length, but holds less.
    if (seconds < ((await input.getDurationFromMetadata()) ?? 0) - STATED_LENGTH_SLACK_SEC)
      throw new Error("Cut short");
    // Rounded down, so that watching all of it always counts as all of it.
    return { durationSec: Math.max(1, Math.floor(seconds)), playsOnEveryPhone: (await track.getCodec()) === "avc" };
  } catch {
    throw new UnreadableFile("This cannot be read as a video, or is cut short. Export it as MP4 (H.264).");
  } finally {
    input.dispose();
  }
}

/** Upright, without its metadata, and as WebP: so a drawing in SVG can carry no script to a learner. */
export async function resizePicture(picture: string | Uint8Array, use: PictureUse): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  try {
    const longestSide = pictureBounds[use];
    return await sharp(picture, { autoOrient: true, animated: use === "question" })
      .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
      .webp({ quality: 85 })
      .toBuffer();
  } catch {
    throw new UnreadableFile("This cannot be read as a picture. Save it as JPEG, PNG, WebP or SVG.");
  }
}
