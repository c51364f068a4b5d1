import { api, unwrapResponse } from "@/lib/api/client";
import { startSession } from "@/lib/session";

export async function requestSignInCode(email: string): Promise<void> {
  await unwrapResponse(api.POST("/auth/request-code", { body: { email } }));
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  startSession(await unwrapResponse(api.POST("/auth/verify-code", { body: { email, code } })));
}
