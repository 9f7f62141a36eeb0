// Says why an action with no form of its own was refused.
import type { FieldError } from "@walkthrough/core";
import { reasonOf } from "@/capture/reason";
import { toast } from "@/components";

export const toastRefusal = (refusal: { errors: FieldError[] }) => toast.error(reasonOf(refusal));
