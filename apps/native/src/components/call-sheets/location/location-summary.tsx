import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconNavigation from "@tabler/icons-react-native/IconNavigation";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Pressable, View } from "react-native";

import { TextAction } from "@/components/call-sheets/text-action";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useServices } from "@/hooks/use-services";
import type { CallSheet } from "@/lib/api/types";
import { formatPlace } from "@/lib/call-sheets/format";
import { getCoordinate } from "@/lib/map/coordinate";
import { getDirectionsUrl } from "@/lib/map/directions-url";
import type { Coordinate } from "@/lib/map/map-picker";
import { colors } from "@/lib/theme";
import { toast } from "@/lib/toast";
import { cn } from "@/utils/cn";

export function LocationSummary({ sheet }: { sheet: CallSheet }) {
  const { t } = useTranslation("callSheets");
  const { MapPicker } = useServices();
  const { canEdit } = usePermissions();
  const { openDayRoute } = usePlanRoutes();
  const { lat, lng } = sheet;
  // The map moves whenever this object changes.
  const pin = useMemo(() => getCoordinate({ lat, lng }), [lat, lng]);
  const hasLocation = pin !== null || sheet.placeName !== "";
  const openEditor = () => openDayRoute("location", sheet.id);

  function openDirections(coordinate: Coordinate): void {
    Linking.openURL(getDirectionsUrl(coordinate)).catch(() =>
      toast.error(t("location.directionsFailed")),
    );
  }

  return (
    <View>
      {MapPicker && pin && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="h-26 md:h-44"
          onPress={canEdit ? openEditor : () => openDirections(pin)}
        >
          <View className="flex-1" style={{ pointerEvents: "none" }}>
            <MapPicker pin={pin} center={pin} />
          </View>
        </Pressable>
      )}
      {/* A long address takes the full width, and the actions move below it. */}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-3.5">
        <View className="min-h-12 max-w-full grow flex-row items-center gap-2">
          <IconMapPin size={20} color={colors.muted} strokeWidth={1.75} />
          <Text
            selectable
            className={cn("min-w-0 shrink py-2 font-sans-medium", !hasLocation && "text-muted")}
          >
            {formatPlace(sheet, t)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          {canEdit && (
            <TextAction
              icon={IconSearch}
              label={t(hasLocation ? "location.change" : "location.choose")}
              onPress={openEditor}
            />
          )}
          {/* An editor's row has no room for a second labelled action. */}
          {canEdit && pin && (
            <IconButton
              icon={IconNavigation}
              variant="tint"
              label={t("location.directions")}
              className="-mr-2"
              onPress={() => openDirections(pin)}
            />
          )}
          {!canEdit && pin && (
            <TextAction
              icon={IconNavigation}
              label={t("location.directions")}
              onPress={() => openDirections(pin)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
