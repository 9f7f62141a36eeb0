// Beginning a template.
export { NewTemplateScreen as default } from "@/templates/new-template-screen";
