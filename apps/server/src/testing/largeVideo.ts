import {
  BufferSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { sampleVideo } from "./samples";

/** A length, then H.264's filler unit, which decoders skip. */
function filler(bytes: number): Buffer {
  const unit = Buffer.alloc(bytes, 0xff);
  unit.writeUInt32BE(bytes - 4);
  unit[4] = 12;
  unit[bytes - 1] = 0x80;
  return unit;
}

/** Writes the 200-second sample, still playable, with each frame padded so that the file is at least `bytes`. */
export async function writeLargeVideo(path: string, bytes: number): Promise<void> {
  const track = (await new Input({
    source: new BufferSource(sampleVideo(200)),
    formats: [MP4],
  }).getPrimaryVideoTrack())!;
  const { packetCount } = await track.computePacketStats();
  const decoderConfig = (await track.getDecoderConfig())!;
  const padding = filler(Math.ceil(bytes / packetCount));

  const frames = new EncodedVideoPacketSource("avc");
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "reserve" }),
    target: new FilePathTarget(path),
  });
  output.addVideoTrack(frames, { maximumPacketCount: packetCount });
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await frames.add(packet.clone({ data: Buffer.concat([packet.data, padding]) }), { decoderConfig });
  }
  await output.finalize();
}
