// Core's `check`, with each schema compiled to plain JavaScript the first time that it is used.
import { check } from "@walkthrough/core";
import { z } from "zod";

const compiled = new WeakMap<z.ZodType, z.ZodType>();

export const quickCheck: typeof check = (schema, input) => {
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  const result = (compiled.get(schema) as typeof schema).safeParse(input);
  return result.success ? { ok: true, value: result.data } : check(schema, input);
};
