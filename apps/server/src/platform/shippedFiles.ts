import path from "node:path";
import { packageRootAbove } from "./packageRoot";

const root = packageRootAbove(import.meta.dirname);

export const shippedFiles = {
  manifest: path.join(root, "package.json"),
  migrations: path.join(root, "apps/server/migrations"),
  webApp: path.join(root, "dist/web"),
  fonts: path.join(root, "dist/fonts"),
  example: path.join(root, "example"),
} as const;
