import { useMutation } from "@tanstack/react-query";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { resubmitReceipt } from "@/lib/billing/checkout";
import { getSession } from "@/lib/session-state";
import { toast } from "@/lib/toast";

import { fakeBilling } from "./fake-billing";
import { callStore } from "./store-client";
import { isStoreAccountSharedAtom, STORE_MODES, storeModeAtom } from "./store-settings";

const EVENTS = ["trial", "renew", "cancel", "expire", "lapse", "refund"];

async function simulateEvent(event: string): Promise<unknown> {
  if (event !== "trial") return callStore("events", { event });
  const accountId = getSession()?.user.id ?? "";
  await callStore("purchase", { offerId: "monthly", accountId, withTrial: true });
  return resubmitReceipt(fakeBilling, accountId);
}

export function StorePanel() {
  const [mode, setMode] = useAtom(storeModeAtom);
  const [isShared, setIsShared] = useAtom(isStoreAccountSharedAtom);
  const simulation = useMutation({
    mutationFn: simulateEvent,
    onError: () => toast.error("Start a trial or buy a plan first"),
  });

  return (
    <Section title="Test store (development only)">
      <Card style={{ gap: 14, padding: 14 }}>
        <OptionGroup title="Subscription events. Renew also approves a pending purchase.">
          {EVENTS.map((event) => (
            <Option key={event} label={event} onPress={() => simulation.mutate(event)} />
          ))}
        </OptionGroup>
        <OptionGroup title="How the store answers the paywall">
          {STORE_MODES.map((option) => (
            <Option
              key={option}
              label={option}
              isOn={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </OptionGroup>
        <OptionGroup title="Store account">
          <Option label="own" isOn={!isShared} onPress={() => setIsShared(false)} />
          <Option label="shared" isOn={isShared} onPress={() => setIsShared(true)} />
        </OptionGroup>
      </Card>
    </Section>
  );
}

function OptionGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={{ gap: 8 }}>
      <Text variant="caption">{title}</Text>
      <View style={{ flexDirection: "row", flexWrap: "wrap", gap: 8 }}>{children}</View>
    </View>
  );
}

function Option({ label, isOn, onPress }: { label: string; isOn?: boolean; onPress: () => void }) {
  return (
    <Button
      label={label}
      aria-label={`Test store: ${label}`}
      variant={isOn ? "tint" : "secondary"}
      size="sm"
      onPress={onPress}
    />
  );
}
