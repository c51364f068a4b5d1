import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { useTranslation } from "react-i18next";

import { AttachedImages } from "@/components/shot-entry/attached-images";
import { ChipStrip } from "@/components/shot-entry/chip-strip";
import { EntryChip } from "@/components/shot-entry/entry-chip";
import { EntryInput } from "@/components/shot-entry/entry-input";
import { NumberChips } from "@/components/shot-entry/number-chips";
import { SceneChips } from "@/components/shot-entry/scene-chips";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import type { EntryDraft } from "@/lib/shot-entry/draft";
import { type ImageOrigin, pickImages } from "@/lib/shot-entry/pick-images";
import { MOVEMENTS } from "@/lib/shots/fields";

export type PanelName =
  | "sceneId"
  | "movement"
  | "focalLengthMm"
  | "durationSec"
  | "dialogue"
  | "images";

type EntryPanelProps = {
  name: PanelName;
  entry: ShotEntry;
  onSubmit: () => void;
  onClose: () => void;
};

/** Edits one field in the position of the size chips. A menu or sheet would dismiss the keyboard. */
export function EntryPanel({ name, entry, onSubmit, onClose }: EntryPanelProps) {
  const { t } = useTranslation(["shots", "film"]);
  const { draft } = entry;

  function choose(changes: Partial<EntryDraft>): void {
    entry.updateDraft(changes);
    onClose();
  }

  async function attachImagesFrom(origin: ImageOrigin): Promise<void> {
    void entry.attachImages(await pickImages(origin, entry.images.length));
    onClose();
  }

  switch (name) {
    case "sceneId":
      return <SceneChips sceneId={draft.sceneId} onChange={(sceneId) => choose({ sceneId })} />;
    case "movement":
      return (
        <ChipStrip>
          {MOVEMENTS.map((movement) => (
            <EntryChip
              key={movement}
              label={t(`film:movement.${movement}`)}
              isSelected={movement === draft.movement}
              onPress={() => choose({ movement })}
            />
          ))}
        </ChipStrip>
      );
    case "focalLengthMm":
    case "durationSec":
      return (
        <NumberChips
          key={name}
          field={name}
          entry={entry}
          onChoose={(text) => choose({ [name]: text })}
          onSubmit={onSubmit}
        />
      );
    case "dialogue":
      return (
        <EntryInput
          autoFocus
          aria-label={t("field.dialogue")}
          placeholder={t("entry.dialoguePlaceholder")}
          value={draft.dialogue}
          onChangeText={(dialogue) => entry.updateDraft({ dialogue })}
          isInvalid={entry.error?.field === "dialogue"}
          onSubmit={onSubmit}
          className="mx-2.5 h-13"
        />
      );
    case "images":
      return (
        <ChipStrip>
          <AttachedImages entry={entry} />
          <EntryChip
            icon={IconPhoto}
            label={t("image.library")}
            onPress={() => void attachImagesFrom("library")}
          />
          <EntryChip
            icon={IconCamera}
            label={t("image.camera")}
            onPress={() => void attachImagesFrom("camera")}
          />
        </ChipStrip>
      );
  }
}
