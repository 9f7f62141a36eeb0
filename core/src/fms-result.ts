// The FMS's verdict on something that we asked it to do.
import { z } from "zod";

export const fmsResultSchema = z.enum(["pending", "accepted", "rejected"]);
export type FmsResult = z.infer<typeof fmsResultSchema>;
