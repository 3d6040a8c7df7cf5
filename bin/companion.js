#!/usr/bin/env node
import { existsSync } from "node:fs";

const built = new URL("../dist/server/main.js", import.meta.url);
if (!existsSync(built)) {
  console.error("Learning Companion is not built yet. Run: npm run build");
  process.exit(1);
}
await import(built.href);
