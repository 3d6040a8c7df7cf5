import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createTransport } from "nodemailer";
import type { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function mailFolder(settings: Settings): string {
  return path.join(settings.dataDir, "mail");
}

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(settings: Settings): Mailer {
  const { smtpUrl: url, mailFrom: from } = settings;
  if (url) {
    const timeouts = {
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    };
    const smtp = createTransport({ url, ...timeouts });
    return { send: async (mail) => void (await smtp.sendMail({ from, ...mail })) };
  }
  // Plain text rather than MIME, whose folded lines would break a link copied out of the file.
  return {
    async send({ to, subject, text }) {
      await mkdir(mailFolder(settings), { recursive: true });
      const name = `${new Date().toISOString().replaceAll(":", "-")}-${randomUUID()}.txt`;
      await writeFile(path.join(mailFolder(settings), name), `To: ${to}\nSubject: ${subject}\n\n${text}`, {
        mode: 0o600,
      });
    },
  };
}
