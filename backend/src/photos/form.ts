// Reads the multipart form of POST /photos.
import { check, instant, LIMITS, reference, uuid } from "@walkthrough/core";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { Refusal, refuse } from "../platform/errors";

export const photoFormSchema = z.object({
  uuid,
  walkId: uuid.optional(),
  unitId: uuid.optional(),
  itemId: reference.optional(),
  noteId: uuid.optional(),
  takenAt: instant.optional(),
  file: z.instanceof(Buffer, { error: "File is required" }),
});
export type PhotoForm = z.infer<typeof photoFormSchema>;

const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 1024 };

function unreadable(error: unknown): Refusal {
  if ((error as { code?: unknown }).code === "FST_REQ_FILE_TOO_LARGE") {
    const message = `A photo can be at most ${LIMITS.photoBytes / 1024 ** 2} MB`;
    return refuse("too_large", { field: "file", message });
  }
  const message = "The form is cut short or malformed. Send one file, and its fields";
  return refuse("malformed", { field: "body", message });
}

export async function readPhotoForm(request: FastifyRequest): Promise<PhotoForm> {
  if (!request.isMultipart()) {
    throw refuse("unsupported_type", { field: "body", message: "Send multipart/form-data" });
  }
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      const value = part.type === "file" ? await part.toBuffer() : part.value;
      // Forms send a field that was left blank as empty text.
      if (value !== "") fields.set(part.fieldname, value);
    }
  } catch (error) {
    throw unreadable(error);
  }
  const form = check(photoFormSchema, Object.fromEntries(fields));
  if (!form.ok) throw refuse("invalid", ...form.errors);
  return form.value;
}
