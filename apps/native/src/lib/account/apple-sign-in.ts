import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { parseAppleName } from "@/lib/account/apple-name";
import { api, getApiUrl, unwrapResponse } from "@/lib/api/client";
import { startSession } from "@/lib/session";

const APPLE_DISCOVERY = { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" };
const CANCEL_ERROR = "user_cancelled_authorize";

/** Returns the fields of Apple's response, or null when the user cancels. */
async function authorizeWithApple(clientId: string, nonce: string) {
  const request = new AuthRequest({
    clientId,
    redirectUri: `${getApiUrl()}/api/v1/auth/apple/callback`,
    responseType: "code id_token",
    scopes: ["name", "email"],
    usePKCE: false,
    // The callback reads the platform prefix to return to the web client or to the phone app.
    state: `${Platform.OS}.${randomUUID()}`,
    extraParams: {
      response_mode: "form_post",
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });

  // promptAsync would wait for redirectUri, but the server redirects onward from there.
  const browserResult = await openAuthSessionAsync(
    // Apple documents %20, not "+", as the separator of scopes and response types.
    (await request.makeAuthUrlAsync(APPLE_DISCOVERY)).replaceAll("+", "%20"),
    makeRedirectUri({ path: "sign-in", native: "takeboard://sign-in" }),
  );
  if (browserResult.type !== "success") return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === "success") return result.params;
  if (result.type === "error" && result.params.error !== CANCEL_ERROR) throw result.error;
  return null;
}

/** Starts a session, or does nothing when the user cancels. */
export async function signInWithApple(clientId: string): Promise<void> {
  const nonce = randomUUID();
  const fields = await authorizeWithApple(clientId, nonce);
  if (!fields) return;

  const body = {
    identityToken: fields.id_token,
    authorizationCode: fields.code,
    nonce,
    displayName: parseAppleName(fields.user),
  };
  startSession(await unwrapResponse(api.POST("/auth/apple", { body })));
}
