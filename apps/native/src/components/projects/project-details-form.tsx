import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AspectRatioPicker } from "@/components/projects/aspect-ratio-picker";
import { TitleField } from "@/components/projects/title-field";
import { Button } from "@/components/ui/button";
import { HeaderActions } from "@/components/ui/header-actions";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useProject } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { titleSchema } from "@/lib/projects/fields";
import { toast } from "@/lib/toast";

export function ProjectDetailsForm() {
  const { t } = useTranslation(["projects", "common"]);
  const project = useProject();
  const { updateProject } = useProjectActions();
  // Null while untouched, so that the field follows another member's rename.
  const [draftTitle, setDraftTitle] = useState<string | null>(null);
  const title = draftTitle ?? project.title;
  const parsedTitle = titleSchema.safeParse(title);
  const isChanged = title.trim() !== project.title;
  useDiscardGuard(isChanged);

  function saveTitle() {
    if (!isChanged || !parsedTitle.success) return;
    updateProject({ title: parsedTitle.data });
    setDraftTitle(null);
    toast.success(t("title.saved"));
  }

  return (
    <>
      <HeaderActions>
        {isChanged && (
          <Button
            label={t("common:save")}
            size="sm"
            disabled={!parsedTitle.success}
            onPress={saveTitle}
          />
        )}
      </HeaderActions>
      <TitleField
        value={title}
        isValid={parsedTitle.success}
        onChangeText={setDraftTitle}
        onSubmitEditing={saveTitle}
      />
      <AspectRatioPicker
        value={project.aspectRatio}
        onChange={(aspectRatio) => updateProject({ aspectRatio })}
      />
    </>
  );
}
