// The ways to begin a template: pasted, blank, or from a starter.
import { STARTER_TEMPLATES, type TemplateContent } from "@walkthrough/core";
import { router } from "expo-router";
import { useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { DetailHeader, ListRow, Screen, SectionTitle } from "@/components";
import { useSingleTap } from "@/hooks/use-single-tap";
import { describeTemplate } from "./describe";
import { useTemplateDrafts } from "./drafts";
import { PasteSheet } from "./paste-sheet";

const BLANK: TemplateContent = { name: "", items: [], unitScope: null, frequency: null };

export function NewTemplateScreen() {
  const { start } = useTemplateDrafts();
  const [pasting, setPasting] = useState(false);
  const { tap: begin } = useSingleTap((content: TemplateContent) => {
    setPasting(false);
    router.replace(`/template/${start(content)}`);
  });
  return (
    <GuardedScreen action="manageTemplates" title="New template">
      <Screen header={<DetailHeader title="New template" />}>
        <ListRow
          icon="copy-outline"
          tone="info"
          title="Paste a checklist"
          subtitle="From Word, Excel or an email"
          onPress={() => setPasting(true)}
        />
        <ListRow
          icon="add"
          tone="info"
          title="Blank template"
          subtitle="Write your own, item by item"
          onPress={() => begin(BLANK)}
        />
        <SectionTitle>Starters, to change as you like</SectionTitle>
        {STARTER_TEMPLATES.map((starter) => (
          <ListRow
            key={starter.key}
            icon="clipboard-outline"
            title={starter.name}
            subtitle={describeTemplate(starter)}
            onPress={() => begin(starter)}
          />
        ))}
        {pasting && (
          <PasteSheet
            used={0}
            onClose={() => setPasting(false)}
            onAdd={(items, title) => begin({ ...BLANK, items, name: title ?? "" })}
          />
        )}
      </Screen>
    </GuardedScreen>
  );
}
