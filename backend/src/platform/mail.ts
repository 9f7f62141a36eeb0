// Sends mail through the operator's SMTP server, and says what became of each recipient.
import { Readable } from "node:stream";
import nodemailer from "nodemailer";
import type { SmtpSettings } from "./config";

export interface Message {
  to: string[];
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: Buffer; contentType?: string }[];
  messageId?: string;
}

export interface RecipientOutcome {
  address: string;
  /** Only `deferred` is worth another try. An `unconfirmed` message may well have arrived. */
  status: "accepted" | "deferred" | "refused" | "unconfirmed";
  reason?: string;
}

export const UNCONFIRMED =
  "The mail server was handed this email but never confirmed it. Retry if it did not arrive.";

export interface Mail {
  /**
   * A server takes a message only when the dot that ends it arrives. `beforeHandover` runs when
   * all else has been written, and stops the message if it throws.
   */
  send(message: Message, beforeHandover?: () => Promise<void>): Promise<RecipientOutcome[]>;
  /** Connects and logs in, and throws if either fails. */
  verify(): Promise<unknown>;
}

interface SmtpError {
  message: string;
  command?: string;
  response?: string;
  responseCode?: number;
  recipient?: string;
  rejectedErrors?: SmtpError[];
}

function failure(address: string, error: SmtpError): RecipientOutcome {
  // A refused logon or sender is the operator's to fix, after which the mail should still go.
  const aboutThisMail = error.command === "RCPT TO" || error.command === "DATA";
  const final = aboutThisMail && (error.responseCode ?? 0) >= 500;
  return {
    address,
    status: final ? "refused" : "deferred",
    reason: error.response ?? error.message,
  };
}

const errorFor = (address: string, errors: SmtpError[] = []) =>
  errors.find(({ recipient }) => recipient?.toLowerCase() === address.toLowerCase());

export function smtpMail({ host, port, security, user, password, from }: SmtpSettings): Mail {
  const options = {
    host,
    port,
    secure: security === "tls",
    requireTLS: security === "starttls",
    ignoreTLS: security === "none",
    auth: user === undefined ? undefined : { user, pass: password },
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    // RFC 5321 gives a server this long to confirm a message.
    socketTimeout: 600_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  };

  return {
    async send(message, beforeHandover) {
      let isHandedOver = false;
      async function* withHandover(body: AsyncIterable<Buffer>) {
        yield* body;
        await beforeHandover?.();
        isHandedOver = true;
      }
      // Nothing reads the stream until the server has agreed to DATA, and its end writes the dot.
      const transport = nodemailer.createTransport(options).use("stream", (mail, done) => {
        mail.message.processFunc((body) => Readable.from(withHandover(body)));
        done();
      });

      // As objects, so that a comma in an address can't be read as a second recipient.
      const to = message.to.map((address) => ({ name: "", address }));
      try {
        // This resolves as long as one recipient was accepted.
        const { rejectedErrors } = await transport.sendMail({ ...message, to, from });
        return message.to.map((address) => {
          const error = errorFor(address, rejectedErrors);
          return error ? failure(address, error) : { address, status: "accepted" };
        });
      } catch (thrown) {
        const error = thrown as SmtpError;
        if (isHandedOver && !error.responseCode) {
          return message.to.map((address) => ({
            address,
            status: "unconfirmed",
            reason: UNCONFIRMED,
          }));
        }
        return message.to.map((address) =>
          failure(address, errorFor(address, error.rejectedErrors) ?? error),
        );
      }
    },
    verify: () => nodemailer.createTransport(options).verify(),
  };
}
