import { buffer } from "node:stream/consumers";
import type { PhotoChange, User } from "@companion/core/contracts/accounts";
import { and, eq } from "drizzle-orm";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { saveFile } from "../files/saveFile";
import { findFile, picturePath, removeFile, storageKeyOf } from "../files/storedFiles";
import { files } from "../files/tables";
import { changeProfile } from "./profile";

const PHOTO_PIXELS = 384;

/** Drawn anew, which also drops the place and camera that the original records. */
async function smallSquare(original: Buffer): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  try {
    return await sharp(original, { limitInputPixels: 64_000_000 })
      .autoOrient()
      .resize(PHOTO_PIXELS, PHOTO_PIXELS)
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(400, "not_a_picture", "Choose a JPEG, PNG or WebP picture of up to 64 megapixels.");
  }
}

async function photoFromUpload({ id: ownerId, tenantId }: Caller, key: string, platform: Platform): Promise<string> {
  const upload = await findFile(platform.db, key);
  if (upload?.purpose !== "upload" || upload.ownerId !== ownerId) throw notFound("upload");
  const body = await smallSquare(await buffer(await platform.storage.read(storageKeyOf(key))));
  return picturePath(
    (await saveFile(platform, { tenantId, ownerId, purpose: "avatar", name: "photo.webp", body })).key,
  );
}

export async function changePhoto(caller: Caller, { key }: PhotoChange, platform: Platform): Promise<User> {
  const earlier = await platform.db
    .select({ key: files.key })
    .from(files)
    .where(and(eq(files.ownerId, caller.id), eq(files.purpose, "avatar")));
  const avatarUrl = key === null ? null : await photoFromUpload(caller, key, platform);
  const user = await changeProfile(caller, { avatarUrl }, platform);
  for (const photo of earlier) await removeFile(platform, photo.key);
  return user;
}
