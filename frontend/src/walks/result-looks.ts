// How each answer looks, on its button and on its item.
import { RESULT_NAMES, type Result } from "@walkthrough/core";
import type { Status } from "@/components";

export const RESULT_LOOKS = {
  pass: { label: RESULT_NAMES.pass, tone: "accent", icon: "checkmark" },
  fail: { label: RESULT_NAMES.fail, tone: "danger", icon: "close" },
  na: { label: RESULT_NAMES.na, tone: "neutral", icon: "remove" },
} satisfies Record<Result, Status>;
