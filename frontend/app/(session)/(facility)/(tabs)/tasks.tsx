// The Tasks tab.
export { TasksScreen as default } from "@/tasks/tasks-screen";
