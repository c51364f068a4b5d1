import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconMail from "@tabler/icons-react-native/IconMail";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { RolePicker } from "@/components/members/role-picker";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { TextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/hooks/use-connection";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useGoBack } from "@/hooks/use-go-back";
import { useMemberErrorMessage } from "@/hooks/use-member-error-message";
import { useMembers } from "@/hooks/use-members";
import { useSendInvite } from "@/hooks/use-send-invite";
import { emailSchema } from "@/lib/account/fields";
import { ASSIGNABLE_ROLES, type Invite } from "@/lib/members/invites";
import { getMemberName } from "@/lib/members/member-name";
import { toast } from "@/lib/toast";
import { haptics } from "@/utils/haptics";

const inviteSchema = z.object({
  email: emailSchema,
  role: z.enum(ASSIGNABLE_ROLES),
});
const DEFAULT_VALUES: z.input<typeof inviteSchema> = { email: "", role: "editor" };

export function InviteForm({ onSent }: { onSent: (invite: Invite) => void }) {
  const { t } = useTranslation("members");
  const isOnline = useIsOnline();
  const goBack = useGoBack();
  const sending = useSendInvite();
  const errorMessage = useMemberErrorMessage(sending.error);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: inviteSchema },
    onSubmit: ({ value }) => sending.mutate(inviteSchema.parse(value), { onSuccess: finishInvite }),
  });
  const email = useStore(form.store, ({ values }) => values.email.trim().toLowerCase());
  const member = useMembers().find((candidate) => candidate.email === email);
  const disableDiscardGuard = useDiscardGuard(email !== "");

  function finishInvite(invite: Invite) {
    haptics.success();
    if (invite.status !== "accepted") return onSent(invite);
    toast.success(t("form.roleUpdated"));
    disableDiscardGuard();
    goBack();
  }

  return (
    <SheetScreen
      title={t("form.title")}
      footer={
        <>
          {!isOnline && <Notice icon={IconCloudOff} message={t("offline")} />}
          {isOnline && errorMessage && <Notice variant="error" message={errorMessage} />}
          <Button
            label={t(member ? "form.updateRole" : "form.submit")}
            loading={sending.isPending}
            disabled={!isOnline || member?.role === "owner"}
            onPress={() => form.handleSubmit()}
          />
        </>
      }
    >
      <form.Field name="email">
        {(field) => (
          <TextField
            autoFocus
            label={t("form.email")}
            icon={IconMail}
            placeholder={t("form.emailPlaceholder")}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            value={field.state.value}
            error={field.state.meta.isValid ? null : t("form.invalidEmail")}
            hint={
              member &&
              (member.role === "owner"
                ? t("errors.owner_role_fixed")
                : t("form.alreadyMember", { name: getMemberName(member) }))
            }
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="role">
        {(field) => <RolePicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </SheetScreen>
  );
}
