// The facilities that the signed-in person is assigned to.
import { FMS_NAMES, plural } from "@walkthrough/core";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import {
  Button,
  DetailHeader,
  EmptyState,
  ListHeader,
  ListRow,
  Screen,
  SearchField,
} from "@/components";
import {
  useChooseFacility,
  useCurrentFacility,
  useFacilities,
  useSyncActions,
  useUser,
} from "@/data";
import { useSignOut } from "./use-sign-out";

/** More than fit on a phone's screen at once. */
const SEARCH_FROM = 8;

export function FacilityPickerScreen() {
  const { displayName } = useUser();
  const facilities = useFacilities();
  const current = useCurrentFacility();
  const choose = useChooseFacility();
  const { syncNow } = useSyncActions();
  const { signOut, busy } = useSignOut("switch");
  const [search, setSearch] = useState("");
  const [chosenId, setChosenId] = useState<string>();

  // Home's route exists only once there is a current facility.
  const entered = chosenId !== undefined && chosenId === current?.id;
  useEffect(() => {
    if (entered) router.dismissTo("/");
  }, [entered]);

  const Header = current && !entered ? DetailHeader : ListHeader;
  const shown = facilities.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Screen
      header={
        <>
          <Header title="Facilities" subtitle={`Signed in as ${displayName}`} />
          {facilities.length >= SEARCH_FROM && (
            <SearchField label="Search facilities" onSearch={setSearch} />
          )}
        </>
      }
      footer={<Button label="Switch account" kind="secondary" busy={busy} onPress={signOut} />}
    >
      {shown.map(({ id, name, fmsType, openTaskCount }) => (
        <ListRow
          key={id}
          icon="business-outline"
          title={name}
          subtitle={`${FMS_NAMES[fmsType]} · ${plural(openTaskCount, "open task")}`}
          status={id === current?.id ? { label: "Current", tone: "accent" } : undefined}
          onPress={() => {
            setChosenId(id);
            void choose(id);
          }}
          testID="facility-row"
        />
      ))}
      {facilities.length === 0 && (
        <EmptyState
          icon="business-outline"
          title="No facilities assigned – contact your administrator."
          help="A new assignment can take 15 minutes to show here."
          action={{ label: "Check again", onPress: syncNow }}
        />
      )}
      {facilities.length > 0 && shown.length === 0 && (
        <EmptyState
          icon="search"
          title="No facility matches"
          help="Try fewer letters of its name."
        />
      )}
    </Screen>
  );
}
