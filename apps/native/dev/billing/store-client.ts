import { getApiUrl } from "@/lib/api/client";

import { getStoreAccount } from "./store-settings";

/** Calls the fake store on the dev server: a GET, or a POST when there is a `body`. */
export async function callStore<T>(resource: string, body?: object): Promise<T> {
  const response = await fetch(
    `${getApiUrl()}/dev/store/accounts/${getStoreAccount()}/${resource}`,
    body && {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`The store's ${resource} answered HTTP ${response.status}`);
  return response.json();
}
