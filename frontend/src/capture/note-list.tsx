// Saved notes, each with who wrote it, when and how.
import { formatDateTime, type Note } from "@walkthrough/core";
import { Column, StatusCapsule, Text } from "@/components";
import { useFacility } from "@/data";
import { space, themedStyles } from "@/theme";

export function NoteList({ notes }: { notes: readonly Note[] }) {
  const styles = useStyles();
  const { timezone } = useFacility();
  return notes.map(({ id, text, source, correction, authorName, createdAt }) => (
    <Column key={id} gap="xs" style={styles.note}>
      {correction && <StatusCapsule label="Correction" tone="info" />}
      <Text selectable>{text}</Text>
      <Text variant="caption">
        {`${authorName} · ${formatDateTime(createdAt, timezone)}`}
        {source === "dictated" && " · Dictated"}
      </Text>
    </Column>
  ));
}

const useStyles = themedStyles(({ fieldBorder }) => ({
  note: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: fieldBorder },
}));
