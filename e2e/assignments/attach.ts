import type { App } from "../support/App";

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Picks files of these names in the browser's file dialog. */
export async function attach(app: App, from: "gallery" | "documents", ...names: string[]) {
  const dialog = app.page.waitForEvent("filechooser");
  await app.tap(`Attach from ${from}`);
  const buffer = Buffer.alloc(240_000, "My work. ");
  await (await dialog).setFiles(names.map((name) => ({ name, mimeType: "application/octet-stream", buffer })));
}
