// The inbox over HTTP: pages for people, and JSON and switches for tests.
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { html, page } from "../page";
import type { Inbox, InboxMessage } from "./inbox";

const switchesSchema = z.object({
  down: z.boolean().optional(),
  refuse: z.record(z.string(), z.enum(["temporarily", "permanently"]).nullable()).default({}),
});

type ById = { Params: { id: string; index: string } };

const attachmentsOf = ({ id, attachments }: InboxMessage) =>
  attachments.map(({ filename, contentType, content }, index) => ({
    filename,
    contentType,
    size: content.length,
    url: `/api/messages/${id}/attachments/${index}`,
  }));

const envelopeOf = ({ to, receivedAt }: InboxMessage) =>
  `To ${to.join(", ")} · ${new Date(receivedAt).toLocaleString()}`;

const listPage = (messages: InboxMessage[]) =>
  page(
    "Mail inbox",
    html`<p>
        ${
          messages.length === 0
            ? "No mail since the demo started. Finish a walk, then reload this page."
            : "Everything that the server has sent since the demo started. Nothing goes further."
        }
      </p>
      ${messages
        .toReversed()
        .map(
          (message) =>
            html`<a class="card" href="/inbox/${message.id}">
              <strong>${message.subject}</strong><small>${envelopeOf(message)}</small>
            </a>`,
        )}`,
  );

const messagePage = (message: InboxMessage) =>
  page(
    message.subject,
    html`<p><a href="/inbox">Inbox</a> · ${envelopeOf(message)}</p>
      <pre class="card">${message.text}</pre>
      ${attachmentsOf(message).map(
        ({ filename, size, url }) =>
          html`<a class="card" href="${url}">
            <strong>${filename}</strong><small>${Math.ceil(size / 1024)} KB</small>
          </a>`,
      )}`,
  );

export function inboxRoutes(server: FastifyInstance, inbox: Inbox) {
  const find = (id: string) => inbox.messages.find((message) => String(message.id) === id);

  server.get("/inbox", (_, reply) => reply.type("text/html").send(listPage(inbox.messages)));
  server.get<ById>("/inbox/:id", ({ params }, reply) => {
    const message = find(params.id);
    return message ? reply.type("text/html").send(messagePage(message)) : reply.redirect("/inbox");
  });

  server.get("/api/messages", async () =>
    inbox.messages.map((message) => ({ ...message, attachments: attachmentsOf(message) })),
  );
  server.get<ById>("/api/messages/:id/attachments/:index", ({ params }, reply) => {
    const attachment = find(params.id)?.attachments[Number(params.index)];
    if (!attachment) return reply.callNotFound();
    const isPdf = attachment.contentType === "application/pdf";
    return reply.type(isPdf ? "application/pdf" : "text/plain").send(attachment.content);
  });
  server.post("/api/smtp", ({ body }, reply) => {
    const { data, error } = switchesSchema.safeParse(body);
    if (error) return reply.status(400).send({ message: z.prettifyError(error) });
    if (data.down !== undefined) inbox.setDown(data.down);
    for (const [address, how] of Object.entries(data.refuse)) inbox.refuse(address, how);
    return reply.status(204).send();
  });
}
