// Changing a task.
import { useLocalSearchParams } from "expo-router";
import { EditTaskScreen } from "@/tasks/task-form-screen";

export default function EditTaskRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTaskScreen key={id} id={id} />;
}
