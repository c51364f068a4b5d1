import { APP_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("the popup that returns from Apple hands over its identity token", async ({ openDevice }) => {
  const page = await openDevice(null, "/manifest.json");
  await page.route("**/api/v1/auth/apple", (route) =>
    route.request().method() === "GET"
      ? route.fulfill({ json: { clientId: "app.takeboard.test" } })
      : route.abort(),
  );
  // Stands in for Apple's page and the server's callback, which redirects to /sign-in.
  await page.context().route("https://appleid.apple.com/**", (route) => {
    const state = new URL(route.request().url()).searchParams.get("state");
    const returnUrl = `${APP_URL}/sign-in?state=${state}&id_token=identity-token`;
    const body = `<meta http-equiv="refresh" content="0; url=${returnUrl}">`;
    return route.fulfill({ contentType: "text/html", body });
  });
  await page.goto("/sign-in");
  const signInRequest = page.waitForRequest((request) => request.method() === "POST");

  await page.getByRole("button", { name: /Apple/ }).click();

  expect((await signInRequest).postDataJSON()).toMatchObject({ identityToken: "identity-token" });
});
