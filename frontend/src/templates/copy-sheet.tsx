// Copies a saved template to the manager's other facilities, where each copy is then its own.
import { plural, type Facility, type Template } from "@walkthrough/core";
import { useState } from "react";
import { Banner, Button, Sheet, toast } from "@/components";
import { useSaveTemplate } from "@/data";
import { newId } from "@/device/ids";
import { MultiChoiceField } from "@/forms/multi-choice-field";
import { reasonOf } from "@/forms/reason";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { contentOf } from "./drafts";

interface Props {
  template: Template;
  to: Facility[];
  onClose: () => void;
}

export function CopySheet({ template, to, onClose }: Props) {
  const saveTemplate = useSaveTemplate();
  const { busy, run } = useOneAtATime();
  // Ids are fixed on opening, so that trying again after a lost reply makes no second copy.
  const [targets, setTargets] = useState(() =>
    to.map(({ id, name }) => ({ facilityId: id, name, id: newId() })),
  );
  const [chosen, setChosen] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const byBuilding = template.unitScope?.kind === "buildings";
  const unitScope = byBuilding ? ({ kind: "all" } as const) : template.unitScope;

  async function copy() {
    const wanted = targets.filter(({ id }) => chosen.includes(id));
    if (!wanted.length) return setError("Choose at least one facility");
    for (const { id, facilityId, name } of wanted) {
      const result = await saveTemplate({ ...contentOf(template), unitScope, id, facilityId });
      if (!result.ok && !result.conflict) return setError(`${name}: ${reasonOf(result)}`);
      setTargets((rest) => rest.filter((target) => target.id !== id));
    }
    onClose();
    toast.success(`Copied to ${plural(wanted.length, "facility", "facilities")}`);
  }

  return (
    <Sheet
      title={`Copy ${template.name}`}
      onClose={onClose}
      footer={<Button label="Copy" busy={busy} onPress={() => run(copy)} />}
    >
      <MultiChoiceField
        label="To"
        hint="Later changes here won't reach the copies."
        options={targets.map(({ id }) => id)}
        nameOf={(id) => targets.find((target) => target.id === id)?.name ?? id}
        values={chosen}
        onChange={setChosen}
        error={error}
      />
      {byBuilding && (
        <Banner
          tone="info"
          title="The copies will check all doors"
          message="Buildings differ between facilities. Choose them again in each copy."
        />
      )}
    </Sheet>
  );
}
