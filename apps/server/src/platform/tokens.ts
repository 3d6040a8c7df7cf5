import { hash, randomBytes, timingSafeEqual } from "node:crypto";

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only so. They are random, which makes a fast hash enough. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash("sha256", given, "buffer"), hash("sha256", expected, "buffer"));
}
