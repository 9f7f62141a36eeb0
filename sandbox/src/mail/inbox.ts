// A real SMTP server that keeps what it receives and passes nothing on.
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface InboxMessage {
  id: number;
  /** The envelope's recipients: those who were accepted. */
  to: string[];
  from: string;
  subject: string;
  messageId?: string;
  text: string;
  html: string;
  receivedAt: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

export type Refusal = "temporarily" | "permanently";

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

export async function startInbox(port = 0) {
  const messages: InboxMessage[] = [];
  const refusals = new Map<string, Refusal | null>();
  let down = false;

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(down ? smtpError(421, "Service not available") : undefined),
    onRcptTo({ address }, _session, done) {
      const refusal = refusals.get(address.toLowerCase());
      if (refusal === "temporarily") done(smtpError(451, "Mailbox busy, try later"));
      else done(refusal ? smtpError(550, "No such mailbox") : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        messages.push({
          id: messages.length + 1,
          to: envelope.rcptTo.map(({ address }) => address),
          from: mail.from?.text ?? "",
          subject: mail.subject ?? "",
          messageId: mail.messageId,
          text: mail.text ?? "",
          html: mail.html || "",
          receivedAt: new Date().toISOString(),
          attachments: mail.attachments.map(
            ({ filename = "attachment", contentType, content }) => ({
              filename,
              contentType,
              content,
            }),
          ),
        });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection, which is no reason to stop.
  server.on("error", () => undefined);
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    smtpPort: (server.server.address() as AddressInfo).port,
    messages,
    setDown: (isDown: boolean) => void (down = isDown),
    refuse: (address: string, how: Refusal | null) => void refusals.set(address.toLowerCase(), how),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
