// Neither system has idempotency keys, so our uuid travels at the end of a note's or task's text.

const MARKER = /\[walkthrough ([\da-f-]{36})\]/gi;

export const withMarker = (text: string | null, id: string) =>
  `${text ?? ""} [walkthrough ${id}]`.trimStart();

/** The last one counts, since a person may have pasted another before it. */
export const markedId = (text: string | null) =>
  [...(text ?? "").matchAll(MARKER)].at(-1)?.[1] ?? null;

export const withoutMarker = (text: string | null) => text?.replace(MARKER, "").trim() || null;
