// Says why an action with no form of its own was refused.
import type { FieldError } from "@walkthrough/core";
import { toast } from "@/components";
import { reasonOf } from "./reason";

export const toastRefusal = (refusal: { errors: FieldError[] }) => toast.error(reasonOf(refusal));
