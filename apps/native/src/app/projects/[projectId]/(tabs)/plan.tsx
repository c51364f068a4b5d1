import { PlanOverview } from "@/components/plan/plan-overview";

export default function PlanScreen() {
  return <PlanOverview />;
}
