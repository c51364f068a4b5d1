import { useState } from "react";

import { useProjectActions } from "@/hooks/use-project-actions";
import { type RowForm, useRowForm } from "@/hooks/use-row-form";
import { useCallSheets } from "@/hooks/use-schedule";
import type { CallSheet } from "@/lib/api/types";
import { locationSchema } from "@/lib/call-sheets/fields";
import { getCoordinate, roundCoordinate } from "@/lib/map/coordinate";
import type { Coordinate } from "@/lib/map/map-picker";
import { haptics } from "@/utils/haptics";

type LocationForm = {
  form: RowForm<{ placeName: string; pin: Coordinate | null }>;
  center: Coordinate | null;
  setPin: (coordinate: Coordinate) => void;
  /** Sets the pin and centers the map on it. */
  movePin: (coordinate: Coordinate) => void;
};

export function useLocationForm(sheet: CallSheet): LocationForm {
  const { updateRow } = useProjectActions();
  // A sheet without a pin starts near the project's other locations.
  const knownPins = [sheet, ...useCallSheets()].map(getCoordinate);
  const [center, setCenter] = useState(knownPins.find((pin) => pin !== null) ?? null);
  const form = useRowForm({
    initialValues: { placeName: sheet.placeName, pin: getCoordinate(sheet) },
    schema: locationSchema,
    onSave: (_values, { placeName, pin }) =>
      updateRow("callSheets", sheet.id, {
        placeName,
        // The next forecast looks up the blank time zone.
        ...(pin !== undefined && { lat: pin?.lat ?? null, lng: pin?.lng ?? null, timeZone: "" }),
      }),
  });

  function setPin(coordinate: Coordinate): void {
    haptics.selection();
    form.setValues({ pin: roundCoordinate(coordinate) });
  }

  function movePin({ lat, lng }: Coordinate): void {
    setPin({ lat, lng });
    setCenter({ lat, lng });
  }

  return { form, center, setPin, movePin };
}
