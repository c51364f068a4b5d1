import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { CrewRow } from "@/components/call-sheets/crew/crew-row";
import { TextActionLabel } from "@/components/call-sheets/text-action";
import { ReadOnlyEmptySlot } from "@/components/plan/empty-slot";
import { Card } from "@/components/ui/card";
import { Menu } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCrewMenuItems } from "@/hooks/use-crew-menu-items";
import { usePermissions } from "@/hooks/use-project";
import { useCrewCalls } from "@/hooks/use-schedule";
import type { CallSheet } from "@/lib/api/types";
import { colors } from "@/lib/theme";

const COLLAPSED_ROW_COUNT = 4;

function AddCrewMenu({ sheet }: { sheet: CallSheet }) {
  const { t } = useTranslation("callSheets");
  return (
    <Menu items={useCrewMenuItems(sheet)} label={t("crew.add")} style={{ marginVertical: -4 }}>
      <TextActionLabel icon={IconPlus} label={t("crew.add")} />
    </Menu>
  );
}

export function CrewSection({ sheet }: { sheet: CallSheet }) {
  const { t } = useTranslation("callSheets");
  const { canEdit } = usePermissions();
  const crew = useCrewCalls(sheet.id);
  const isLong = crew.length > COLLAPSED_ROW_COUNT + 1;
  const [initialCount] = useState(crew.length);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  // New people are appended, so a list that has grown opens to show them.
  const isExpanded = isExpandedByUser ?? crew.length > initialCount;
  const visibleCrew = isLong && !isExpanded ? crew.slice(0, COLLAPSED_ROW_COUNT) : crew;
  const ToggleIcon = isExpanded ? IconChevronUp : IconChevronDown;

  return (
    <Section title={t("crew.title")} action={canEdit && <AddCrewMenu sheet={sheet} />}>
      {crew.length === 0 ? (
        <ReadOnlyEmptySlot message={t("crew.empty")} />
      ) : (
        <Card divided>
          {visibleCrew.map((crewCall) => (
            <CrewRow key={crewCall.id} crewCall={crewCall} />
          ))}
          {isLong && (
            <Pressable
              role="button"
              aria-expanded={isExpanded}
              className="min-h-11 flex-row items-center justify-center gap-1 active:bg-selected"
              onPress={() => setIsExpandedByUser(!isExpanded)}
            >
              <Text variant="secondary" className="font-sans-semibold">
                {isExpanded ? t("crew.showFewer") : t("crew.showAll", { count: crew.length })}
              </Text>
              <ToggleIcon size={16} color={colors.muted} />
            </Pressable>
          )}
        </Card>
      )}
    </Section>
  );
}
