// A form's main button, under any refusal that belongs to no one field.
import type { ComponentProps } from "react";
import { Button, FieldError } from "@/components";

interface Props extends ComponentProps<typeof Button> {
  form: { busy: boolean; failure?: string };
}

export function SaveButton({ form, ...button }: Props) {
  return (
    <>
      {form.failure ? <FieldError>{form.failure}</FieldError> : null}
      <Button {...button} busy={form.busy} />
    </>
  );
}
