import { OnSetForbiddenState } from "@/components/on-set/on-set-forbidden-state";
import { OnSetMode } from "@/components/on-set/on-set-mode";
import { Screen } from "@/components/ui/screen";
import { usePermissions } from "@/hooks/use-project";

export default function OnSetScreen() {
  const { canTrack } = usePermissions();

  return (
    <Screen edges={["top", "bottom"]}>{canTrack ? <OnSetMode /> : <OnSetForbiddenState />}</Screen>
  );
}
