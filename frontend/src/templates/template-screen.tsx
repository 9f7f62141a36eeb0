// The editor as a screen of its own.
import { router } from "expo-router";
import { goBack } from "@/utils/go-back";
import { TemplateEditor } from "./template-editor";

export function TemplateScreen({ id }: { id: string }) {
  const open = (other: string) => router.replace(`/template/${other}`);
  return <TemplateEditor id={id} onOpen={open} onClose={goBack} />;
}
