import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { parseSignInCode } from "@/lib/account/fields";
import { requestSignInCode, signInWithCode } from "@/lib/account/sign-in";
import { getApiUrl } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/error-messages";
import { toast } from "@/lib/toast";

const DEMO_ROLES = ["owner", "editor", "status", "viewer"];

type Outbox = { emails: { to: string[]; body: string }[] };

/** Signs a seeded account in through the real code flow, reading the code from the dev outbox. */
async function signInDemoAccount(role: string): Promise<void> {
  const email = `${role}@takeboard.test`;
  await requestSignInCode(email);
  const { emails }: Outbox = await (await fetch(`${getApiUrl()}/dev/outbox`)).json();
  const message = emails.find(({ to }) => to.includes(email));
  await signInWithCode(email, parseSignInCode(message?.body ?? ""));
}

export function DemoSignIn() {
  const signIn = useMutation({
    mutationFn: signInDemoAccount,
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  return (
    <View style={{ alignItems: "center", gap: 8 }}>
      <Text variant="label">Demo accounts</Text>
      <View style={{ flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 }}>
        {DEMO_ROLES.map((role) => (
          <Button
            key={role}
            label={role}
            aria-label={`Sign in as ${role}`}
            variant="secondary"
            size="sm"
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(role)}
          />
        ))}
      </View>
    </View>
  );
}
