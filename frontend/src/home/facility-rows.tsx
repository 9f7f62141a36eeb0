// The rest of a facility, each part as far as the user's access and the FMS allow.
import {
  dayInZone,
  denial,
  formatCount,
  formatRecent,
  hasStatus,
  isOverdue,
  plural,
  type Action,
} from "@walkthrough/core";
import { router } from "expo-router";
import { ListRow, SectionTitle, type IconName } from "@/components";
import {
  useFacility,
  useRecentWalks,
  useTasks,
  useTemplates,
  useUnits,
  useUnitsStatus,
  useUser,
} from "@/data";
import { useNow } from "@/hooks/use-now";
import { openTab } from "@/navigation/open-tab";
import type { Tone } from "@/theme";

interface Destination {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  needs: Action;
  onPress: () => void;
}

export function FacilityRows() {
  const user = useUser();
  const facility = useFacility();
  const units = useUnits();
  const { loaded, refreshedAt } = useUnitsStatus();
  const open = useTasks().filter(({ state }) => state === "open");
  const lastFinish = useRecentWalks()[0]?.finishedAt;
  const templates = useTemplates().filter(({ active }) => active);
  const now = useNow();

  const today = dayInZone(now, facility.timezone);
  const overdue = open.filter((task) => isOverdue(task, today)).length;
  const late = units.filter((unit) => hasStatus(unit, "delinquent")).length;
  const when = (at: string) => formatRecent(at, facility.timezone, now);
  const age = refreshedAt ? ` · data from ${when(refreshedAt)}` : "";
  const fromFms = (words: string) => (loaded ? words + age : "Not downloaded yet");

  const destinations: Destination[] = [
    {
      title: "Units",
      subtitle: fromFms(plural(units.length, "unit")),
      icon: "cube-outline",
      tone: "accent",
      needs: "view",
      onPress: () => openTab("/units"),
    },
    {
      title: "Tasks",
      subtitle: `${formatCount(open.length)} open${overdue ? ` · ${formatCount(overdue)} overdue` : ""}`,
      icon: "checkbox-outline",
      tone: "info",
      needs: "tasks",
      onPress: () => openTab("/tasks"),
    },
    {
      title: "Delinquency",
      subtitle: fromFms(`${formatCount(late)} past due`),
      icon: "cash-outline",
      tone: "danger",
      needs: "delinquency",
      onPress: () => router.push("/delinquency"),
    },
    {
      title: "Completed walks",
      subtitle: lastFinish ? `Last finished ${when(lastFinish)}` : "Reports and audit trails",
      icon: "footsteps-outline",
      tone: "violet",
      needs: "reviewWalks",
      onPress: () => openTab("/walks"),
    },
    {
      title: "Templates",
      subtitle: `${formatCount(templates.length)} in use`,
      icon: "documents-outline",
      tone: "warning",
      needs: "manageTemplates",
      onPress: () => router.push("/template"),
    },
  ];

  return (
    <>
      <SectionTitle>Facility</SectionTitle>
      {destinations.map(({ needs, ...row }) => {
        const denied = denial(user, facility, needs);
        if (!denied) return <ListRow key={row.title} {...row} />;
        if (denied.code !== "unsupported") return null;
        const { title, icon } = row;
        return (
          <ListRow key={title} title={title} icon={icon} tone="neutral" subtitle={denied.reason} />
        );
      })}
    </>
  );
}
