// Renames a section for all of its items at once.
import { LIMITS } from "@walkthrough/core";
import { useState } from "react";
import { Button, Sheet, TextField } from "@/components";

interface Props {
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function SectionSheet({ name, onRename, onClose }: Props) {
  const [text, setText] = useState(name);

  function rename() {
    if (text !== name) onRename(text);
    onClose();
  }

  return (
    <Sheet
      title="Rename section"
      unsaved={text !== name}
      onClose={onClose}
      footer={<Button label="Rename" onPress={rename} />}
    >
      <TextField
        autoFocus
        label="Section"
        hint="Left empty, its items stay and have no section."
        value={text}
        onChangeText={setText}
        onSubmitEditing={rename}
        limit={LIMITS.titleLength}
      />
    </Sheet>
  );
}
