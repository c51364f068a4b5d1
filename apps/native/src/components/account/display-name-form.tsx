import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useErrorMessage } from "@/hooks/use-error-message";
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from "@/lib/account/fields";
import { saveDisplayName } from "@/lib/account/profile";

type DisplayNameFormProps = { initialName: string; submitLabel: string; onSaved?: () => void };

export function DisplayNameForm({ initialName, submitLabel, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation("account");
  const save = useMutation({ mutationFn: saveDisplayName });
  const errorMessage = useErrorMessage(save.error);
  const form = useForm({
    defaultValues: { displayName: initialName },
    onSubmit: ({ value }) => save.mutate(value.displayName.trim(), { onSuccess: onSaved }),
  });
  const isEditing = initialName !== "";
  const isChanged = useStore(form.store, ({ values }) => values.displayName.trim() !== initialName);
  useDiscardGuard(isEditing && isChanged);

  return (
    <form.Field name="displayName" validators={{ onSubmit: displayNameSchema }}>
      {({ state, handleChange }) => (
        <View className="gap-2.5">
          <TextField
            label={t("name.label")}
            autoFocus={!isEditing}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
            value={state.value}
            error={
              !state.meta.isValid && state.value.trim() === "" ? t("name.required") : errorMessage
            }
            onChangeText={handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
          />
          <Button
            label={submitLabel}
            disabled={isEditing && !isChanged}
            loading={save.isPending}
            onPress={() => void form.handleSubmit()}
          />
        </View>
      )}
    </form.Field>
  );
}
