// The facility's templates: unsaved drafts, those in use, and the retired.
import { plural, type Template } from "@walkthrough/core";
import { router, useIsFocused } from "expo-router";
import { GuardedScreen } from "@/access/guarded";
import {
  Button,
  DetailHeader,
  EmptyState,
  ListRow,
  Screen,
  SplitView,
  type Status,
} from "@/components";
import { useRefresh, useTemplates } from "@/data";
import { CardList, NothingSelected, useSelection } from "@/lists";
import { OnceDownloaded } from "@/units/data-source";
import { describeTemplate } from "./describe";
import { useTemplateDrafts, type Draft } from "./drafts";
import { Still } from "./still";
import { TemplateEditor } from "./template-editor";

export function TemplatesScreen() {
  return (
    <GuardedScreen action="manageTemplates" title="Templates">
      <Templates />
    </GuardedScreen>
  );
}

function Templates() {
  const templates = useTemplates();
  const refresher = useRefresh();
  const { drafts } = useTemplateDrafts();
  const { selectedId, open, close } = useSelection((id) => `/template/${id}`);
  const focused = useIsFocused();
  const inUse = templates.filter(({ active }) => active);
  const rows: (Template | Draft)[] = [
    ...Object.values(drafts).filter((draft) => !templates.some(({ id }) => id === draft.id)),
    ...inUse,
    ...templates.filter(({ active }) => !active),
  ];
  const create = () => router.navigate("/template/new");

  function renderRow({ item }: { item: Template | Draft }) {
    const retired = "active" in item && !item.active;
    const statuses: Status[] = [];
    if (retired) statuses.push({ label: "Retired", tone: "neutral" });
    if (drafts[item.id]) statuses.push({ label: "Not saved yet", tone: "warning" });
    return (
      <ListRow
        testID="templates-row"
        icon={retired ? "archive-outline" : "clipboard-outline"}
        tone={retired ? "neutral" : "accent"}
        title={item.name || "New template"}
        subtitle={describeTemplate(item)}
        status={statuses}
        selected={item.id === selectedId}
        onPress={() => open(item.id)}
      />
    );
  }

  const header = (
    <DetailHeader
      title="Templates"
      subtitle={`${plural(inUse.length, "checklist")} in use`}
      action={
        <Button size="compact" icon="add" label="New" aria-label="New template" onPress={create} />
      }
    />
  );
  const empty = (
    <EmptyState
      icon="clipboard-outline"
      title="No templates yet"
      help="Begin with a starter, or paste the checklist that you use on paper."
      action={{ label: "Make a template", onPress: create }}
    />
  );
  return (
    <Still covered={!focused}>
      <SplitView
        list={
          <Screen scroll={false} header={header}>
            <CardList
              data={rows}
              refresher={refresher}
              renderItem={renderRow}
              ListEmptyComponent={<OnceDownloaded things="templates">{empty}</OnceDownloaded>}
            />
          </Screen>
        }
        detail={
          selectedId ? (
            <TemplateEditor key={selectedId} id={selectedId} onOpen={open} onClose={close} />
          ) : (
            <NothingSelected icon="clipboard-outline" thing="template" />
          )
        }
      />
    </Still>
  );
}
