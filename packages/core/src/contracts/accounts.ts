import { z } from "zod";
import { isTimeZone } from "../time/zones";
import { instant } from "./common";

export const roles = ["learner", "instructor"] as const;
export type Role = (typeof roles)[number];

export const user = z.object({
  id: z.string(),
  tenantId: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(roles),
  timezone: z.string(),
  hasPassword: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "An email address has at most 254 characters")
  .regex(z.regexes.unicodeEmail, "Enter an email address, such as name@company.com");

export const displayName = z.string().trim().min(1, "Enter a name").max(200, "Use at most 200 characters");

const timezone = z.string().refine(isTimeZone, "Expected a time zone, such as Europe/Paris");

export const newPassword = z.string().min(8, "Use at least 8 characters").max(256, "Use at most 256 characters");

export const loginRequest = z.object({ email, password: z.string().min(1, "Enter your password").max(256) });
export type LoginRequest = z.infer<typeof loginRequest>;

export const magicLinkRequest = z.object({ email });
export type MagicLinkRequest = z.infer<typeof magicLinkRequest>;

export const magicLinkToken = z.object({ token: z.string().min(1).max(200) });
export type MagicLinkToken = z.infer<typeof magicLinkToken>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const profileChange = z.object({ displayName, timezone }).partial();
export type ProfileChange = z.infer<typeof profileChange>;

/** The key of the caller's own upload, or null to remove the photo. */
export const photoChange = z.object({ key: z.string().max(100).nullable() });
export type PhotoChange = z.infer<typeof photoChange>;

export const passwordChange = z.object({ currentPassword: z.string().max(256).optional(), newPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

/** Magic links open `<scheme>://sign-in?token=…` on a phone, and `/app/sign-in?token=…` in a browser. */
export const APP_SCHEME = "learningcompanion";
