import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LabelledField } from "@/components/pickers/picker-field";
import { ROLE_ICONS } from "@/components/projects/role-badge";
import { RadioCard } from "@/components/ui/radio-card";
import { Text } from "@/components/ui/text";
import { ASSIGNABLE_ROLES, type AssignableRole } from "@/lib/members/invites";
import { colors } from "@/lib/theme";

type RolePickerProps = { value: AssignableRole; onChange: (role: AssignableRole) => void };

export function RolePicker({ value, onChange }: RolePickerProps) {
  const { t } = useTranslation(["members", "film"]);

  return (
    <LabelledField label={t("form.role")}>
      <View role="radiogroup" aria-label={t("form.role")} className="gap-2">
        {ASSIGNABLE_ROLES.map((role) => {
          const Icon = ROLE_ICONS[role];
          return (
            <RadioCard key={role} selected={role === value} onSelect={() => onChange(role)}>
              <View className="flex-1">
                <Text className="font-sans-semibold">{t(`film:role.${role}`)}</Text>
                <Text variant="secondary">{t(`roleDescription.${role}`)}</Text>
              </View>
              <Icon size={20} color={colors.muted} strokeWidth={1.75} />
            </RadioCard>
          );
        })}
      </View>
    </LabelledField>
  );
}
