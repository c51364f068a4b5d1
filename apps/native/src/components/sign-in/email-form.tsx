import IconMail from "@tabler/icons-react-native/IconMail";
import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useErrorMessage } from "@/hooks/use-error-message";
import { emailSchema } from "@/lib/account/fields";
import { requestSignInCode } from "@/lib/account/sign-in";

export function EmailForm() {
  const { t } = useTranslation("account");
  const router = useRouter();
  const request = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_, email) => router.push({ pathname: "/verify-code", params: { email } }),
  });
  const form = useForm({
    defaultValues: { email: "" },
    onSubmit: ({ value }) => {
      if (!request.isPending) request.mutate(emailSchema.parse(value.email));
    },
  });
  const requestError = useErrorMessage(request.error);

  return (
    <View className="gap-2.5">
      <form.Field name="email" validators={{ onSubmit: emailSchema }}>
        {(field) => (
          <TextField
            label={t("signIn.email")}
            icon={IconMail}
            placeholder="lena@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.state.value}
            error={field.state.meta.isValid ? requestError : t("signIn.invalidEmail")}
            onChangeText={(email) => {
              field.handleChange(email);
              if (request.isError) request.reset();
            }}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.Field>
      <Button
        label={t("signIn.sendCode")}
        loading={request.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </View>
  );
}
