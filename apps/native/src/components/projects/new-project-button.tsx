import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useOpenNewProject } from "@/hooks/use-open-new-project";

export function NewProjectButton(props: Pick<ButtonProps, "size">) {
  const { t } = useTranslation("projects");
  const openNewProject = useOpenNewProject();

  return <Button label={t("newProject")} icon={IconPlus} onPress={openNewProject} {...props} />;
}
