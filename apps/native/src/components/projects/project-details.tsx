import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useProject } from "@/hooks/use-project";

/** The settings as a member who cannot edit sees them. */
export function ProjectDetails() {
  const { t } = useTranslation("projects");
  const project = useProject();

  return (
    <>
      <Card divided>
        <ListRow title={t("title.label")} subtitle={project.title} />
        <ListRow title={t("aspectRatio.label")} subtitle={project.aspectRatio} />
      </Card>
      <Notice message={t("settings.readOnly")} />
    </>
  );
}
