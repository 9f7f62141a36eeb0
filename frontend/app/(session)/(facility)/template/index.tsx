// The facility's templates.
export { TemplatesScreen as default } from "@/templates/templates-screen";
