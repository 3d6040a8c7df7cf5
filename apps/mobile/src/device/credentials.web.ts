import type { SignedIn } from "@companion/core/contracts/accounts";

// A browser has no keychain. Lesson content is served from another origin, so it cannot read this.
const KEY = "signed-in";

export async function readCredentials(): Promise<SignedIn | null> {
  return JSON.parse(localStorage.getItem(KEY) ?? "null") as SignedIn | null;
}

export async function saveCredentials(signedIn: SignedIn): Promise<void> {
  localStorage.setItem(KEY, JSON.stringify(signedIn));
}

export async function forgetCredentials(): Promise<void> {
  localStorage.removeItem(KEY);
}
