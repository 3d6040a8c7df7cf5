import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { freePort } from "./scratch";

export interface SmtpServer {
  url: string;
  /** The messages received for one address, with their quoted-printable encoding undone. */
  mailTo(email: string): string[];
  stop(): Promise<void>;
  start(): Promise<void>;
}

export async function startSmtp(): Promise<SmtpServer> {
  const port = await freePort();
  const received: { to: string; message: string }[] = [];
  let server: SMTPServer;

  function start(): Promise<void> {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, { envelope }, done) {
        const message = (await text(stream)).replaceAll("=\r\n", "").replaceAll("=3D", "=");
        received.push({ to: envelope.rcptTo[0]!.address, message });
        done();
      },
    });
    // A server under test may be killed in mid-conversation.
    server.on("error", () => undefined);
    return new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mailTo: (email) => received.filter(({ to }) => to === email).map(({ message }) => message),
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
