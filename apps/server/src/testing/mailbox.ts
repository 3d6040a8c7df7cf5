import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** The mail that a server with no SMTP_URL has written to one address, oldest first. */
export function mailTo(email: string, dataDir: string): string[] {
  const folder = path.join(dataDir, "mail");
  return (existsSync(folder) ? readdirSync(folder).sort() : [])
    .map((name) => readFileSync(path.join(folder, name), "utf8"))
    .filter((mail) => mail.startsWith(`To: ${email}\n`));
}

export function linkIn(mail: string): URL {
  return new URL(/http\S+/.exec(mail)![0]);
}
