// The walks on Home: those in progress, and those that can be started.
import { useOpenWalks } from "@/data";
import { useWhileFocused } from "@/hooks/use-while-focused";
import { OpenWalkCards } from "@/walks/open-walk-cards";
import { StartWalkList } from "@/walks/start-walk-list";

export function HomeWalks() {
  const openWalks = useWhileFocused(useOpenWalks());
  return (
    <>
      <OpenWalkCards openWalks={openWalks} />
      <StartWalkList openWalks={openWalks} />
    </>
  );
}
