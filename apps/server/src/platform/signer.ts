import { createHmac } from "node:crypto";
import { sameSecret } from "./tokens";

/** Vouches for a short text, such as a file's key, until a given moment. */
export interface Signer {
  /** A token that is safe as one segment of a URL's path. Its text is readable by whoever holds it. */
  sign(text: string, expiresAt: Date): string;
  /** The signed text, or null when the token is forged or has expired. */
  verify(token: string): string | null;
}

export function createSigner(key: string, now: () => Date): Signer {
  const seal = (claim: string): string => `${claim}.${createHmac("sha256", key).update(claim).digest("base64url")}`;
  return {
    sign: (text, expiresAt) => seal(`${Buffer.from(text).toString("base64url")}.${expiresAt.getTime()}`),
    verify(token) {
      const [text = "", expiresAt] = token.split(".");
      const valid = sameSecret(token, seal(`${text}.${expiresAt}`)) && Number(expiresAt) > now().getTime();
      return valid ? Buffer.from(text, "base64url").toString() : null;
    },
  };
}
