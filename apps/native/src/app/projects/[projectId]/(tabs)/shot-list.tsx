import { ShotList } from "@/components/shot-list/shot-list";

export default function ShotListScreen() {
  return <ShotList />;
}
