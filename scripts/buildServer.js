// Bundles the server and core. Their libraries stay outside, as the root package's dependencies.
import { readFileSync, rmSync } from "node:fs";
import { build } from "esbuild";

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
