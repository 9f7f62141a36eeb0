// A refusal's messages, as one line for a banner or a toast.
import type { FieldError } from "@walkthrough/core";

export const reasonOf = ({ errors }: { errors: FieldError[] }): string =>
  errors.map(({ message }) => message).join(" ");
