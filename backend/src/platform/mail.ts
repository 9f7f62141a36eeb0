// Sends mail through the operator's SMTP server, and says what became of each recipient.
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
  /** `deferred` is worth another try; `refused` is not. */
  status: "accepted" | "deferred" | "refused";
  reason?: string;
}

export interface Mail {
  send(message: Message): Promise<RecipientOutcome[]>;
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
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: security === "tls",
    requireTLS: security === "starttls",
    ignoreTLS: security === "none",
    auth: user === undefined ? undefined : { user, pass: password },
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send(message) {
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
        return message.to.map((address) =>
          failure(address, errorFor(address, error.rejectedErrors) ?? error),
        );
      }
    },
    verify: () => transport.verify(),
  };
}
