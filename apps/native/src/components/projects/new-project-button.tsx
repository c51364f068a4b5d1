import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";

export function NewProjectButton(props: Pick<ButtonProps, "size" | "onPress">) {
  const { t } = useTranslation("projects");
  return <Button label={t("newProject")} icon={IconPlus} {...props} />;
}
