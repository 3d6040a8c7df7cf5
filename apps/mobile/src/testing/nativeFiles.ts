// The two libraries that take plain paths, over the same stand-in disk as expo-file-system.
import { Directory, File } from "expo-file-system";
import type * as Yauzl from "yauzl";

const uriOf = (path: string) => `file://${path.split("/").map(encodeURIComponent).join("/")}`;

function put(path: string, bytes: Uint8Array) {
  const file = new File(uriOf(path));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** As on iOS, where a backslash stays in the file's name. */
export async function unzip(source: string, target: string) {
  const { fromBufferPromise } = jest.requireActual<typeof Yauzl>("yauzl");
  const zip = await fromBufferPromise(Buffer.from(await new File(uriOf(source)).bytes()), { decodeStrings: false });
  for await (const entry of zip.eachEntry()) {
    const chunks = await (await zip.openReadStreamPromise(entry)).toArray();
    put(`${target}/${entry.fileNameRaw}`, new Uint8Array(Buffer.concat(chunks)));
  }
  return target;
}

export const ios = { excludeFromBackupKey: jest.fn(async (_path: string) => undefined) };

export const fs = {
  ls: async (path: string) => new Directory(uriOf(path)).list().map(({ name }) => decodeURIComponent(name)),
  exists: async (path: string) => new Directory(uriOf(path)).exists,
  mkdir: async (path: string) => new Directory(uriOf(path)).create({ intermediates: true }),
  mv: async (from: string, to: string) => new File(uriOf(from)).moveSync(new File(uriOf(to))),
  unlink: async (path: string) => new File(uriOf(path)).delete(),
};
