export { LargeTitle as ScreenTitle } from "@/components/ui/large-title";
