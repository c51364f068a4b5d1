import IconSelector from "@tabler/icons-react-native/IconSelector";
import { useTranslation } from "react-i18next";

import { SceneBadge } from "@/components/frame/scene-badge";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Menu } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useScene, useScenes, useSceneTotals } from "@/hooks/use-scenes";
import { useShots } from "@/hooks/use-shots";
import type { ExportScope } from "@/lib/exports/export-data";
import { formatSceneDuration } from "@/lib/format/duration";
import { formatSceneName, formatSceneTitle } from "@/lib/format/scene";
import { colors } from "@/lib/theme";

function SceneRow({ sceneId }: { sceneId: string | null }) {
  const { t, i18n } = useTranslation("film");
  const scene = useScene(sceneId) ?? null;
  const { shotCount, durationSec } = useSceneTotals(sceneId);

  return (
    <Card>
      <ListRow
        leading={scene && <SceneBadge number={scene.number} />}
        title={formatSceneName(scene, i18n.language)}
        value={`${t("shotCount", { count: shotCount })} · ${formatSceneDuration(durationSec)}`}
        trailing={<IconSelector size={18} color={colors.muted} />}
      />
    </Card>
  );
}

type ScopePickerProps = {
  value: ExportScope;
  disabled: boolean;
  onChange: (scope: ExportScope) => void;
};

export function ScopePicker({ value, disabled, onChange }: ScopePickerProps) {
  const { t, i18n } = useTranslation(["exports", "film"]);
  const usedSceneIds = new Set(useShots().map((shot) => shot.sceneId));
  const scenes = [...useScenes(), null].filter((scene) => usedSceneIds.has(scene?.id ?? null));

  if (scenes.length < 2 && value.kind === "all") return null;
  return (
    <Section title={t("scope")}>
      <SegmentedControl
        label={t("scope")}
        disabled={disabled}
        value={value.kind}
        options={[
          { value: "all", label: t("allShots") },
          { value: "scene", label: t("oneScene") },
        ]}
        onChange={(kind) =>
          onChange(kind === "all" ? { kind } : { kind, sceneId: scenes[0]?.id ?? null })
        }
      />
      {value.kind === "scene" && (
        <Menu
          isStretched
          label={t("film:field.scene")}
          items={scenes.map((scene) => ({
            id: scene?.id ?? "none",
            label: formatSceneTitle(scene, i18n.language),
            selected: (scene?.id ?? null) === value.sceneId,
            disabled,
            onSelect: () => onChange({ kind: "scene", sceneId: scene?.id ?? null }),
          }))}
        >
          <SceneRow sceneId={value.sceneId} />
        </Menu>
      )}
    </Section>
  );
}
