import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { confirmRequestAtom, overlayStore } from "@/lib/overlays";

export function ConfirmDialog() {
  const { t } = useTranslation("common");
  const request = useAtomValue(confirmRequestAtom, { store: overlayStore });
  if (!request) return null;

  const cancel = () => request.resolve(false);
  return (
    <Modal transparent onRequestClose={cancel}>
      <View className="flex-1 items-center justify-center p-6">
        <div className="absolute inset-0 bg-black/60" onClick={cancel} />
        <View
          role="alertdialog"
          aria-label={request.title}
          className="border-border bg-card w-full max-w-100 shrink gap-2 rounded-[20px] border p-5"
        >
          <Text variant="heading" role="heading">
            {request.title}
          </Text>
          <ScrollView>
            <Text className="text-muted">{request.message}</Text>
          </ScrollView>
          <View className="mt-3 flex-row flex-wrap gap-2">
            <Button
              label={request.cancelLabel ?? t("cancel")}
              variant="secondary"
              className="grow"
              onPress={cancel}
            />
            <Button
              label={request.confirmLabel}
              variant={request.destructive ? "destructive" : "primary"}
              className="grow"
              onPress={() => request.resolve(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
