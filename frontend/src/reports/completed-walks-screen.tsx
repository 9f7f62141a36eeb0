// The Walks tab: finished walks, newest first, a page at a time.
import { formatDateTime, plural } from "@walkthrough/core";
import { useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import type { WalkFilter } from "@/api/api";
import { EmptyState, ListHeader, ListRow, LoadingState, Screen, SplitView } from "@/components";
import { useCompletedWalks, useFacility, type Paged, type WalkRow } from "@/data";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { CardList, NothingSelected, PageFooter, RefreshButton, useSelection } from "@/lists";
import { openTab } from "@/navigation/open-tab";
import { CompletedWalkScreen } from "./completed-walk-screen";
import { EMAIL_STATUSES, hasTrouble, outcomeOf, syncStatuses } from "./statuses";
import { WalkFilters } from "./walk-filters";

const TITLE = "Completed walks";

export function CompletedWalksScreen() {
  return (
    <GuardedScreen tab action="reviewWalks" title={TITLE}>
      <CompletedWalks />
    </GuardedScreen>
  );
}

function CompletedWalks() {
  const [filter, setFilter] = useState<WalkFilter>({});
  const page = useCompletedWalks(filter);
  const { selectedId, open } = useSelection((id) => `/completed/${id}`);
  const { busy, run } = useOneAtATime();
  const refresher = { refreshing: busy, refresh: () => run(page.reload) };
  const count = plural(page.items.length, "walk");

  const header = (
    <>
      <ListHeader
        title={TITLE}
        subtitle={page.hasMore ? `The latest ${count}` : count}
        action={<RefreshButton {...refresher} />}
      />
      <WalkFilters filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <SplitView
      list={
        <Screen scroll={false} header={header}>
          <CardList
            query={JSON.stringify(filter)}
            data={page.items}
            refresher={refresher}
            onEndReached={() => page.hasMore && page.status === "ready" && page.loadMore()}
            renderItem={({ item }) => (
              <WalkListRow walk={item} selected={item.id === selectedId} onOpen={open} />
            )}
            ListFooterComponent={<PageFooter page={page} />}
            ListEmptyComponent={<NoWalks page={page} filter={filter} onFilter={setFilter} />}
          />
        </Screen>
      }
      detail={
        selectedId ? (
          <CompletedWalkScreen key={selectedId} id={selectedId} />
        ) : (
          <NothingSelected icon="footsteps-outline" thing="walk" />
        )
      }
    />
  );
}

function WalkListRow(props: { walk: WalkRow; selected: boolean; onOpen: (id: string) => void }) {
  const { walk, selected, onOpen } = props;
  const { timezone } = useFacility();
  const { tally, report } = walk;
  const when = formatDateTime(walk.finishedAt ?? walk.startedAt, timezone);
  const trouble = tally && hasTrouble(tally);
  const email = report && report.emailState !== "none" ? [EMAIL_STATUSES[report.emailState]] : [];
  return (
    <ListRow
      testID="walks-row"
      icon={trouble ? "alert" : "checkmark"}
      tone={tally?.findings.urgent ? "danger" : trouble ? "warning" : "accent"}
      title={walk.templateName}
      subtitle={[when, walk.walkerName, tally && outcomeOf(tally)].filter(Boolean).join("\n")}
      status={[...syncStatuses(walk.state, walk), ...email]}
      selected={selected}
      onPress={() => onOpen(walk.id)}
    />
  );
}

interface EmptyProps {
  page: Paged<WalkRow>;
  filter: WalkFilter;
  onFilter: (filter: WalkFilter) => void;
}

function NoWalks({ page, filter, onFilter }: EmptyProps) {
  if (page.status === "loading") return <LoadingState title="Loading walks…" />;
  if (page.status === "offline") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="No such walks on this phone"
        help="The server can't be reached. It may have more."
        action={{ label: "Retry", onPress: page.reload }}
      />
    );
  }
  return Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="search"
      title="No walks match"
      help="Try other dates or another walker."
      action={{ label: "Clear filters", onPress: () => onFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="footsteps-outline"
      title="No completed walks yet"
      help="Each finished walk appears here with its report."
      action={{ label: "Start a walk", onPress: () => openTab("/") }}
    />
  );
}
