import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getPlacesQuery, type Place } from "@/lib/call-sheets/queries";
import { formatCoordinate } from "@/lib/map/coordinate";
import { colors } from "@/lib/theme";

type PlaceResultsProps = { searchText: string; onSelect: (place: Place) => void };

export function PlaceResults({ searchText, onSelect }: PlaceResultsProps) {
  const { t, i18n } = useTranslation(["callSheets", "common"]);
  const { data: places, isError, refetch } = useQuery(getPlacesQuery(searchText, i18n.language));

  function describePlace(place: Place, allPlaces: Place[]): string {
    const { name, nearestCity: city, country } = place;
    const region = city ? t("location.near", { city, country }) : country;
    const isAmbiguous = allPlaces.some(
      (other) =>
        other !== place &&
        other.name === name &&
        other.nearestCity === city &&
        other.country === country,
    );
    return isAmbiguous ? `${region} · ${formatCoordinate(place)}` : region;
  }

  function renderContent() {
    if (isError) {
      const retryButton = (
        <Button label={t("common:retry")} variant="ghost" size="sm" onPress={() => refetch()} />
      );
      return <Notice variant="error" message={t("location.searchFailed")} action={retryButton} />;
    }
    if (!places) return <ActivityIndicator aria-label={t("common:loading")} color={colors.muted} />;
    if (places.length === 0) return <Notice message={t("location.noResults")} />;
    return (
      <Card divided>
        {places.map((place) => (
          <ListRow
            key={place.id}
            icon={IconMapPin}
            title={place.name}
            subtitle={describePlace(place, places)}
            onPress={() => onSelect(place)}
          />
        ))}
      </Card>
    );
  }

  return (
    <ScrollView
      className="absolute inset-0 bg-background"
      contentContainerClassName="gap-3"
      keyboardShouldPersistTaps="handled"
    >
      {renderContent()}
      <Text variant="caption" className="text-center">
        {t("location.credit")}
      </Text>
    </ScrollView>
  );
}
