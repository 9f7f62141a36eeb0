// The templates that a walk can start from, those that are due first.
import { dueState, FREQUENCIES, plural, unitsInScope, type Template } from "@walkthrough/core";
import { router } from "expo-router";
import { memo, useMemo } from "react";
import {
  askToConfirm,
  Banner,
  Button,
  ListRow,
  SectionTitle,
  StatusCapsule,
  toast,
} from "@/components";
import {
  useAccess,
  useFacility,
  useRecentWalks,
  useSubmit,
  useTemplates,
  useUnits,
  useUnitsStatus,
  type LiveWalk,
} from "@/data";
import { toastRefusal } from "@/forms/toast-refusal";
import { useNow } from "@/hooks/use-now";
import { useSingleTap } from "@/hooks/use-single-tap";
import { FREQUENCY_NAMES } from "@/templates/describe";

const NO_UNITS_YET =
  "This facility's units haven't downloaded yet. Connect for a moment, then start the walk.";

/** The most frequent come first, and among them the lock check, which opens the day. */
const rank = ({ frequency, unitScope }: Template) =>
  2 * (frequency ? FREQUENCIES.indexOf(frequency) : FREQUENCIES.length) + (unitScope ? 0 : 1);

export const StartWalkList = memo(function StartWalkList({ openWalks }: { openWalks: LiveWalk[] }) {
  const facility = useFacility();
  const templates = useTemplates();
  const units = useUnits();
  const { loaded } = useUnitsStatus();
  const finished = useRecentWalks();
  const submit = useSubmit();
  const now = useNow();

  const routes = useMemo(
    () =>
      templates
        .filter(({ active }) => active)
        .map((template) => ({ template, doors: unitsInScope(template.unitScope, units) })),
    [templates, units],
  );
  const isOpen = ({ id }: Template) => openWalks.some(({ walk }) => walk.templateId === id);
  const choices = routes
    .map((route) => {
      const { id, frequency } = route.template;
      const walks = finished.filter(({ templateId }) => templateId === id);
      const due = dueState(frequency, walks, now, facility.timezone);
      return { ...route, due: isOpen(route.template) ? null : due };
    })
    .sort((a, b) => Number(!a.due) - Number(!b.due) || rank(a.template) - rank(b.template));

  const { tap: start } = useSingleTap(async ({ template, doors }: (typeof routes)[number]) => {
    if (template.unitScope && !loaded) return toast.warning(NO_UNITS_YET);
    if (doors.length + template.items.length === 0) {
      return toast.warning("No units match this template right now, so there is nothing to walk.");
    }
    if (isOpen(template) && !(await askToStartAnother(template))) return;
    const started = await submit("walk.start", {
      facilityId: facility.id,
      templateId: template.id,
      templateVersion: template.version,
      deviceTz: Intl.DateTimeFormat().resolvedOptions().timeZone,
      unitIds: doors.map(({ id }) => id),
    });
    if (started.ok) router.push(`/walk/${started.value.id}`);
    else toastRefusal(started);
  });

  function describe({ template: { unitScope, items, frequency }, doors }: (typeof routes)[number]) {
    const parts = [
      unitScope && (loaded ? plural(doors.length, "door") : "Doors not downloaded yet"),
      items.length > 0 && plural(items.length, "item"),
      frequency && FREQUENCY_NAMES[frequency],
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <>
      <SectionTitle>Start walk</SectionTitle>
      {choices.length === 0 && <NoChecklists />}
      {choices.map((choice) => (
        <ListRow
          key={choice.template.id}
          icon={choice.template.unitScope ? "lock-closed-outline" : "clipboard-outline"}
          title={choice.template.name}
          subtitle={describe(choice)}
          status={choice.due === "partly_done" ? { label: "Partly done", tone: "warning" } : []}
          trailing={choice.due === "due" && <StatusCapsule label="Due" tone="warning" />}
          onPress={() => start(choice)}
        />
      ))}
    </>
  );
});

function NoChecklists() {
  const setsUp = useAccess("manageTemplates") === null;
  return (
    <>
      <Banner
        tone="neutral"
        title="No checklists on this phone yet"
        message="They download when you are online. A manager sets them up under Templates."
      />
      {setsUp && (
        <Button
          icon="add"
          label="Set up a checklist"
          onPress={() => router.push("/template/new")}
        />
      )}
    </>
  );
}

const askToStartAnother = ({ name }: Template) =>
  askToConfirm({
    title: `${name} is already in progress`,
    message:
      "To carry on with it, use Resume under In progress. Starting again makes a second walk.",
    confirmLabel: "Start another",
  });
