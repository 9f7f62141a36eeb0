// The summary of a walk, and the confirmation that locks it.
import {
  checklistOf,
  elapsedSeconds,
  findingCount,
  formatCount,
  formatDuration,
  LIMITS,
  plural,
  tallyOf,
} from "@walkthrough/core";
import { Card, Chip, ChipRow, Icon, Row, Sheet, Text, TextField, ValueRow } from "@/components";
import { useDraft, type LiveWalk } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";
import { useNow } from "@/hooks/use-now";

const USUAL_REASONS = ["Called away", "Bad weather", "Area closed off", "Ran out of time"];
const MOST_FAILS_LISTED = 10;

interface Props {
  live: LiveWalk;
  cameraDenied: boolean;
  onClose: () => void;
}

export function FinishSheet({ live, cameraDenied, onClose }: Props) {
  const { walk } = live;
  const form = useCommand(["uncheckedReason"]);
  const [reason, setReason] = useDraft(`${walk.id}:unchecked-reason`, "");
  const { doors, doorsChecked } = tallyOf(walk);
  const unchecked = doors - doorsChecked;

  function explain(text: string) {
    setReason(text);
    form.clearError("uncheckedReason");
  }

  const uncheckedReason = unchecked > 0 ? reason : null;
  const finish = () => form.send("walk.finish", { walkId: walk.id, uncheckedReason, cameraDenied });

  const footer = (
    <>
      <Text variant="caption" centered>
        This locks the walk and queues its report. After that you can only add corrections.
      </Text>
      <SaveButton form={form} size="large" label="Finish walk" onPress={finish} />
    </>
  );
  return (
    <Sheet title="Finish this walk?" onClose={onClose} footer={footer}>
      {unchecked > 0 && (
        <>
          <TextField
            label="Reason for unchecked doors"
            hint={`${plural(unchecked, "door")} unchecked. The report gives this reason.`}
            value={reason}
            onChangeText={explain}
            limit={LIMITS.reasonLength}
            error={form.errorOf("uncheckedReason")}
          />
          <ChipRow label="Usual reasons">
            {USUAL_REASONS.map((usual) => (
              <Chip key={usual} label={usual} onPress={() => explain(usual)} />
            ))}
          </ChipRow>
        </>
      )}
      <Summary live={live} />
    </Sheet>
  );
}

function Summary({ live: { walk, photos } }: { live: LiveWalk }) {
  const now = useNow(1000);
  const tally = tallyOf(walk);
  const { items, pass, fail, na, doors, doorsChecked, findings } = tally;
  const failed = checklistOf(walk).filter(({ result }) => result === "fail");
  const urgent = findings.urgent > 0 ? ` (${formatCount(findings.urgent)} urgent)` : "";
  return (
    <Card>
      {items > 0 && (
        <ValueRow label="Checklist" value={`${pass} Pass · ${fail} Fail · ${na} N/A`} />
      )}
      {failed.slice(0, MOST_FAILS_LISTED).map(({ id, text }) => (
        <Row key={id}>
          <Icon name="close-circle" tone="danger" size={18} />
          <Text variant="caption" muted={false}>
            {text}
          </Text>
        </Row>
      ))}
      {fail > MOST_FAILS_LISTED && (
        <Text variant="caption">{`and ${fail - MOST_FAILS_LISTED} more`}</Text>
      )}
      {doors > 0 && (
        <>
          <ValueRow
            label="Doors checked"
            value={`${formatCount(doorsChecked)} of ${formatCount(doors)}`}
            tone={doorsChecked < doors ? "warning" : undefined}
          />
          <ValueRow
            label="Findings"
            value={formatCount(findingCount(tally)) + urgent}
            tone={urgent ? "danger" : undefined}
          />
        </>
      )}
      <ValueRow
        label="Recorded"
        value={`${plural(photos.length, "photo")} · ${plural(walk.notes.length, "note")}`}
      />
      <ValueRow label="Time" value={formatDuration(elapsedSeconds(walk.startedAt, now))} />
    </Card>
  );
}
