import { readFileSync } from "node:fs";
import { shippedFiles } from "./shippedFiles";

export const { version } = JSON.parse(readFileSync(shippedFiles.manifest, "utf8")) as { version: string };
