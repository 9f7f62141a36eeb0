// The way from a task to the walk that it was made in, which has the notes and photos.
import { router } from "expo-router";
import { ListRow } from "@/components";
import { useAccess, useOpenWalkIds } from "@/data";

export function WalkLink({ walkId }: { walkId: string }) {
  const isOpen = useOpenWalkIds().includes(walkId);
  if (useAccess("reviewWalks")) return null;
  return (
    <ListRow
      icon="footsteps-outline"
      title="Made during a walk"
      subtitle="See its notes and photos"
      onPress={() => router.navigate(isOpen ? `/walk/${walkId}` : `/completed/${walkId}`)}
    />
  );
}
