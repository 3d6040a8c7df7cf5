import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { randomToken } from "../../platform/tokens";

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

export function isHashOf(password: string, passwordHash: string): Promise<boolean> {
  return verify(passwordHash, password.normalize("NFKC"));
}

/** Each check holds 19 MiB and a worker thread. A morning's rush of sign-ins must leave threads for serving files. */
const twoAtATime = pLimit(2);

let decoyHash: Promise<string> | undefined;

/** Takes as long with no hash as with one, so that timing does not tell which addresses exist. */
export async function passwordMatches(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  const expected = passwordHash ?? (await (decoyHash ??= hashPassword(randomToken())));
  return twoAtATime(() => isHashOf(password, expected));
}
