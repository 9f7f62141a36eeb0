// A real SMTP server that keeps what it receives and passes nothing on.
import { once } from "node:events";
import type { AddressInfo, Socket } from "node:net";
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

/** `body`: part of a message has come. `receipt`: all of it has, and it is in the inbox. */
export type Stage = "greeting" | "recipient" | "body" | "receipt";

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

type Reply = (error?: Error) => void;

export async function startInbox(port = 0) {
  const messages: InboxMessage[] = [];
  const refusals = new Map<string, Refusal | null>();
  let down = false;
  const stalls = new Map<Stage, (resume: Reply) => void>();

  function at(stage: Stage, reply: Reply) {
    const stall = stalls.get(stage);
    stalls.delete(stage);
    if (stall) stall(reply);
    else reply();
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      down ? done(smtpError(421, "Service not available")) : at("greeting", done),
    onRcptTo({ address }, _session, done) {
      const refusal = refusals.get(address.toLowerCase());
      if (refusal === "temporarily") done(smtpError(451, "Mailbox busy, try later"));
      else if (refusal) done(smtpError(550, "No such mailbox"));
      else at("recipient", done);
    },
    onData(stream, { envelope }, done) {
      stream.once("data", () => at("body", () => undefined));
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
        at("receipt", done);
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection, which is no reason to stop.
  server.on("error", () => undefined);
  const sockets = new Set<Socket>();
  server.server.on("connection", (socket: Socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    smtpPort: (server.server.address() as AddressInfo).port,
    messages,
    setDown: (isDown: boolean) => void (down = isDown),
    refuse: (address: string, how: Refusal | null) => void refusals.set(address.toLowerCase(), how),
    /** Resolves when a sender next reaches `stage`, where it gets no reply until the caller's. */
    stallAt: (stage: Stage) => new Promise<Reply>((resolve) => stalls.set(stage, resolve)),
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
