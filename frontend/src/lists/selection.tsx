// Opening a row: beside the list on a wide window, and as a screen of its own on a phone.
import { router, type Href } from "expo-router";
import { useState } from "react";
import { EmptyState, Screen, type IconName } from "@/components";
import { useWide } from "@/hooks/use-wide";

export function useSelection(hrefOf: (id: string) => Href) {
  const wide = useWide();
  const [id, select] = useState<string | null>(null);
  return {
    selectedId: wide ? id : null,
    open: (next: string) => (wide ? select(next) : router.navigate(hrefOf(next))),
    close: () => select(null),
  };
}

export function NothingSelected({ icon, thing }: { icon: IconName; thing: string }) {
  return (
    <Screen>
      <EmptyState icon={icon} title={`No ${thing} selected`} help="Choose one from the list." />
    </Screen>
  );
}
