import IconMapCheck from "@tabler/icons-react-native/IconMapCheck";
import IconMapSearch from "@tabler/icons-react-native/IconMapSearch";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { CurrentPositionButton } from "@/components/call-sheets/location/current-position-button";
import { PinRow } from "@/components/call-sheets/location/pin-row";
import { PlaceResults } from "@/components/call-sheets/location/place-results";
import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderActions } from "@/components/ui/header-actions";
import { KeyboardFrame } from "@/components/ui/keyboard-frame";
import { Screen } from "@/components/ui/screen";
import { READING_WIDTH } from "@/components/ui/scroll-screen";
import { TextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/hooks/use-connection";
import { useLocationForm } from "@/hooks/use-location-form";
import { useServices } from "@/hooks/use-services";
import { SHEET_TEXT_LIMITS } from "@/lib/call-sheets/fields";
import type { Place } from "@/lib/call-sheets/queries";

export function LocationEditor({ sheet }: SheetProps) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { MapPicker } = useServices();
  const isOnline = useIsOnline();
  const { form, center, setPin, movePin } = useLocationForm(sheet);
  const [searchText, setSearchText] = useState("");
  const [isNameTyped, setIsNameTyped] = useState(false);
  const { pin, placeName } = form.values;

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setSearchText("");
    movePin(place);
    if (!isNameTyped) form.setValues({ placeName: place.name });
  }

  function changeName(text: string): void {
    setIsNameTyped(text !== "");
    form.setValues({ placeName: text });
  }

  return (
    <Screen maxWidth={READING_WIDTH}>
      <Stack.Screen options={{ title: t("location.title") }} />
      <HeaderActions>
        <Button label={t("common:save")} size="sm" onPress={form.save} />
      </HeaderActions>
      <KeyboardFrame>
        <View className="flex-1 gap-3 px-4 pt-1 pb-4 md:pt-5">
          <TextField
            label={t("location.search")}
            icon={IconSearch}
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
            editable={isOnline}
            hint={isOnline ? undefined : t("location.searchOffline")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <View className="flex-1 gap-3">
            <Card className="flex-1 items-center justify-center">
              {MapPicker ? (
                <MapPicker pin={pin} center={center} onPick={setPin} />
              ) : (
                <EmptyState
                  icon={pin ? IconMapCheck : IconMapSearch}
                  title={t(pin ? "location.pinSetTitle" : "location.noMapTitle")}
                  message={t(pin ? "location.pinSet" : "location.noMap")}
                />
              )}
              <View className="absolute inset-x-2.5 top-2.5" style={{ pointerEvents: "box-none" }}>
                <CurrentPositionButton onFound={movePin} />
              </View>
            </Card>
            <PinRow
              pin={pin}
              hint={t(MapPicker ? "location.tapMap" : "location.noPin")}
              onRemove={() => form.setValues({ pin: null })}
            />
            {isOnline && searchText.trim() !== "" && (
              <PlaceResults searchText={searchText} onSelect={selectPlace} />
            )}
          </View>
          <TextField
            label={t("location.name")}
            value={placeName}
            maxCodePoints={SHEET_TEXT_LIMITS.placeName}
            onChangeText={changeName}
          />
        </View>
      </KeyboardFrame>
    </Screen>
  );
}
