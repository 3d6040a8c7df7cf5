import { File } from "expo-file-system";
import { host } from "./host";
import { phone } from "./phone";

export const transfers = {
  /** Runs when half of a file is on the disk. Throwing breaks the transfer, and waiting holds it. */
  halfway: async (_file: File): Promise<unknown> => undefined,
};

/** As on Android, where bytes go straight to the destination and a failure leaves part of a file there. */
export const downloadFileAsync: typeof File.downloadFileAsync = async (url, destination, options = {}) => {
  if (!phone.isConnected) throw new Error("Unable to resolve host");
  const reply = await host.fetch(url);
  if (!reply.ok) throw new Error(`response has status: ${reply.status}`);
  const bytes = new Uint8Array(await reply.arrayBuffer());
  const file = new File(destination.uri);
  const half = Math.ceil(bytes.length / 2);

  file.create({ overwrite: options.idempotent });
  file.write(bytes.slice(0, half));
  options.onProgress?.({ bytesWritten: half, totalBytes: bytes.length });
  const cancelled = new Promise((_resolve, reject) => {
    if (options.signal?.aborted) reject(new Error("Aborted"));
    options.signal?.addEventListener("abort", () => reject(new Error("Aborted")));
  });
  await Promise.race([transfers.halfway(file), cancelled]);
  file.write(bytes);
  return file;
};
