export { ShareLinkSheet as default } from "@/components/share/share-link-sheet";
