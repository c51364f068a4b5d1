import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";

export function NewProjectButton(props: Pick<ButtonProps, "size">) {
  const { t } = useTranslation("projects");
  const router = useRouter();
  const openNewProject = () => router.push("/new-project");

  return <Button label={t("newProject")} icon={IconPlus} onPress={openNewProject} {...props} />;
}
