// Bundles the server and core. Their libraries stay outside, as the root package's dependencies.
import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import fontFiles from "../apps/server/src/features/certificates/pdf/fontFiles.json" with { type: "json" };

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

rmSync("dist/server", { recursive: true, force: true });
await build({
  entryPoints: ["apps/server/src/cli/main.ts"],
  outdir: "dist/server",
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(dependencies),
  logLevel: "warning",
});

// Each font package holds nine weights, so they are development dependencies and only the files in use ship.
for (const file of Object.values(fontFiles)) cpSync(`node_modules/${file}`, `dist/fonts/${path.basename(file)}`);
