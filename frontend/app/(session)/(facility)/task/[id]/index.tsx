// One task.
import { useLocalSearchParams } from "expo-router";
import { TaskScreen } from "@/tasks/task-screen";

export default function TaskRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskScreen key={id} id={id} />;
}
