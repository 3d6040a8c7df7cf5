import { buffer } from "node:stream/consumers";
import { executableRefusal, fileRefusal, isExecutableExtension } from "@companion/core/assignments/fileRules";
import { fileName, type UploadedFile } from "@companion/core/contracts/assignments";
import { limits } from "@companion/core/limits";
import type { MultipartFile } from "@fastify/multipart";
import { fileTypeFromBuffer } from "file-type";
import { invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { saveFile } from "../files/saveFile";
import { removeFile, storageKeyOf, type StoredFile } from "../files/storedFiles";
import { refuse } from "./refuse";
import { trimUnattached } from "./unattachedUploads";

const SIGNATURE_BYTES = 16_384;

/** Whatever it is called. A text that happens to begin as a program does, with "MZ", holds no NUL. */
async function isProgram({ key, size }: StoredFile, { storage }: Platform): Promise<boolean> {
  const start = await buffer(
    await storage.read(storageKeyOf(key), { start: 0, end: Math.min(size, SIGNATURE_BYTES) - 1 }),
  );
  if (/^#! ?\//.test(start.toString("latin1", 0, 4))) return true;
  const type = await fileTypeFromBuffer(start).catch(() => undefined);
  return type !== undefined && isExecutableExtension(type.ext) && start.includes(0);
}

export async function receiveUpload(
  caller: Caller,
  part: Pick<MultipartFile, "file" | "filename">,
  platform: Platform,
): Promise<UploadedFile> {
  const { data: name, error } = fileName.safeParse(part.filename);
  if (name === undefined) throw invalidField("name", error?.issues[0]?.message ?? "Expected a file name");
  refuse(fileRefusal({ name, size: null }));

  const owner = { tenantId: caller.tenantId, ownerId: caller.id };
  const file = await saveFile(platform, {
    ...owner,
    purpose: "upload",
    name,
    body: part.file,
    maxBytes: limits.uploadBytes,
  });
  const refusal = fileRefusal(file) ?? ((await isProgram(file, platform)) ? executableRefusal(name) : null);
  if (refusal) await removeFile(platform, file.key);
  refuse(refusal);

  await trimUnattached(caller.id, platform);
  return file;
}
