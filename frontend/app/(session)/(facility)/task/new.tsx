// A new task, which may come with its unit and walk.
import { useLocalSearchParams } from "expo-router";
import { NewTaskScreen } from "@/tasks/task-form-screen";

export default function NewTaskRoute() {
  const { unitId, walkId } = useLocalSearchParams<{ unitId?: string; walkId?: string }>();
  return <NewTaskScreen unitId={unitId} walkId={walkId} />;
}
