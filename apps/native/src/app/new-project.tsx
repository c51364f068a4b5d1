export { NewProjectSheet as default } from "@/components/projects/new-project-sheet";
