import { readFileSync } from "node:fs";
import { adminKeyFile } from "../platform/adminKeyFile";
import { UsageError } from "../platform/errors";
import { readSettings } from "../platform/settings";
import { AdminClient } from "./adminClient";
import type { ServerOptions } from "./command";

function keyBesideServer(file: string): string {
  try {
    return readFileSync(file, "utf8").trim();
  } catch {
    throw new UsageError(`No admin key at ${file}. Start the server first, or set its DATA_DIR or ADMIN_KEY.`);
  }
}

/** Finds the server that a command means: the one at `--url`, or else the one beside it. */
export function connect({ url, tenant, dryRun }: ServerOptions & { tenant?: string }): AdminClient {
  const { ADMIN_KEY } = process.env;
  if (url) {
    if (!/^https?:\/\/./.test(url) || !URL.canParse(url))
      throw new UsageError("--url: Expected an address such as https://learn.example.com");
    // The key in this machine's data folder is never sent elsewhere.
    if (!ADMIN_KEY)
      throw new UsageError("--url needs that server's key in ADMIN_KEY. It is in admin.key, in its data folder.");
    return new AdminClient({ url, adminKey: ADMIN_KEY, tenant, dryRun });
  }
  const settings = readSettings(process.env);
  const host = ["0.0.0.0", "::"].includes(settings.host) ? "127.0.0.1" : settings.host;
  const local = `http://${host.includes(":") ? `[${host}]` : host}:${settings.port}`;
  return new AdminClient({
    url: local,
    adminKey: ADMIN_KEY || keyBesideServer(adminKeyFile(settings)),
    tenant,
    dryRun,
  });
}
