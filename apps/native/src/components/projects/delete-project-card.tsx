import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/hooks/use-connection";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useProject } from "@/hooks/use-project";
import { api, unwrapResponse } from "@/lib/api/client";
import { invalidateProjects } from "@/lib/sync/projects-query";
import { toast } from "@/lib/toast";

export function DeleteProjectCard() {
  const { t } = useTranslation("projects");
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) return <DeleteConfirmation onCancel={() => setIsConfirming(false)} />;
  return (
    <Card>
      <ListRow
        destructive
        title={t("delete.action")}
        subtitle={isOnline ? undefined : t("delete.offline")}
        icon={IconTrash}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </Card>
  );
}

function DeleteConfirmation({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation(["projects", "common"]);
  const router = useRouter();
  const { id: projectId, title } = useProject();
  const [typedTitle, setTypedTitle] = useState("");
  const deletion = useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE("/projects/{projectId}", { params: { path: { projectId } } })),
    onSuccess: () => {
      router.dismissTo("/");
      toast.success(t("delete.done"));
      void invalidateProjects();
    },
  });
  const errorMessage = useErrorMessage(deletion.error);

  return (
    <Card className="border-destructive/40 gap-3 p-4">
      <Text selectable variant="heading">
        {title}
      </Text>
      <Text className="text-muted">{t("delete.message")}</Text>
      <TextField
        autoFocus
        label={t("delete.label")}
        autoCorrect={false}
        value={typedTitle}
        error={errorMessage}
        onChangeText={setTypedTitle}
      />
      <Button
        label={t("delete.action")}
        variant="destructive"
        disabled={typedTitle.trim() !== title}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button label={t("common:cancel")} variant="secondary" onPress={onCancel} />
    </Card>
  );
}
