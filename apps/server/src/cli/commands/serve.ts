import { readSettings } from "../../platform/settings";
import { localCommand, type AddCommand, type OutputOptions } from "../command";
import { printProgress } from "../output";

export const serveCommand: AddCommand = (program) => {
  localCommand(program, {
    usage: "serve",
    summary: "Run the server, with settings from the environment",
    rules: [
      "It needs none to start. PORT, DATA_DIR, DATABASE_URL, SMTP_URL and the rest are in the manual's page on hosting.",
    ],
    example: "serve",
  }).action(async ({ json }: OutputOptions) => {
    const settings = readSettings(process.env);
    const { runServer } = await import("../runServer");
    const { mailFolder } = await import("../../platform/mailer");
    await runServer(settings);

    const appUrl = `${settings.publicUrl}/app/`;
    if (json) console.log(JSON.stringify({ url: settings.publicUrl, appUrl, dataDir: settings.dataDir }));
    printProgress(`Learning Companion is at ${appUrl}, with its data folder at ${settings.dataDir}`);
    if (!settings.smtpUrl) printProgress(`SMTP_URL is not set, so mail is written to files in ${mailFolder(settings)}`);
    if (!settings.contentUrl) printProgress("CONTENT_URL is not set, so SCORM runs on phones but not in the web app.");
  });
};
