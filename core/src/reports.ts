// A walk's report, and how far its email has got.
import { z } from "zod";

const deliverySchema = z.object({
  address: z.string(),
  state: z.enum(["queued", "sent", "failed"]),
  /** Why it failed, or why it is still waiting. */
  reason: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const reportSchema = z.object({
  id: z.string(),
  walkId: z.string(),
  /** A correction or a late photo makes a new one. */
  revision: z.int(),
  pdfKey: z.string().nullable(),
  emailedTo: z.array(z.string()),
  emailState: z.enum(["none", "queued", "sent", "failed"]),
  sentAt: z.string().nullable(),
  deliveries: z.array(deliverySchema),
  /** Why nothing was sent although auto-email is on. */
  notice: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

/** `sent` only when every recipient's server has accepted it. */
export function emailStateOf(deliveries: readonly Delivery[]): Report["emailState"] {
  const any = (state: Delivery["state"]) => deliveries.some((each) => each.state === state);
  if (any("queued")) return "queued";
  if (any("failed")) return "failed";
  return deliveries.length ? "sent" : "none";
}
