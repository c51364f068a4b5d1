import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useForm, useStore } from "@tanstack/react-form";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { AspectRatioPicker } from "@/components/projects/aspect-ratio-picker";
import { TitleField } from "@/components/projects/title-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { type ProjectValues, useCreateProject } from "@/hooks/use-create-project";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useErrorMessage } from "@/hooks/use-error-message";
import { ApiError } from "@/lib/api/client";
import { titleSchema } from "@/lib/projects/fields";

const DEFAULT_VALUES: ProjectValues = { title: "", aspectRatio: "16:9" };

function isLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "project_limit_reached";
}

export function NewProjectSheet() {
  const { t } = useTranslation("projects");
  const router = useRouter();
  const isOnline = useIsOnline();
  const creation = useCreateProject();
  const errorMessage = useErrorMessage(isLimitError(creation.error) ? null : creation.error);
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const disableDiscardGuard = useDiscardGuard(
    useStore(form.store, ({ values }) => values.title !== ""),
  );

  async function createProject() {
    await form.handleSubmit();
    const { isValid, values } = form.state;
    if (!isValid || !isOnline || creation.isPending) return;
    creation.mutate(
      { ...values, title: values.title.trim() },
      {
        onSuccess: (projectId) => {
          disableDiscardGuard();
          router.replace(`/projects/${projectId}/shot-list`);
        },
        onError: (error) => isLimitError(error) && router.push("/paywall"),
      },
    );
  }

  return (
    <SheetScreen
      title={t("newProject")}
      footer={
        <>
          {!isOnline && <Notice icon={IconCloudOff} message={t("create.offline")} />}
          {isOnline && errorMessage && <Notice variant="error" message={errorMessage} />}
          <Button
            label={t("create.action")}
            disabled={!isOnline}
            loading={creation.isPending}
            onPress={createProject}
          />
        </>
      }
    >
      <form.Field name="title" validators={{ onSubmit: titleSchema }}>
        {({ state, handleChange }) => (
          <TitleField
            autoFocus
            value={state.value}
            isValid={state.meta.isValid}
            onChangeText={handleChange}
            onSubmitEditing={createProject}
          />
        )}
      </form.Field>
      <form.Field name="aspectRatio">
        {(field) => <AspectRatioPicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <Text variant="secondary" className="-mt-3">
        {t("aspectRatio.hint")}
      </Text>
    </SheetScreen>
  );
}
