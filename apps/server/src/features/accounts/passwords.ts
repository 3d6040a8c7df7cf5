import { hash, verify } from "@node-rs/argon2";
import { randomToken } from "../../platform/tokens";

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long with no hash as with one, so that timing does not tell which addresses exist. */
export async function passwordMatches(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  return verify(passwordHash ?? (await (decoyHash ??= hashPassword(randomToken()))), password.normalize("NFKC"));
}
