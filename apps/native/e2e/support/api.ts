import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { API_URL } from "./environment";

export interface Account {
  token: string;
  user: { id: string; email: string; displayName: string };
}

export const SAMPLE_IMAGE_PATH = path.join(
  __dirname,
  "../../../server/dev/seed/frames/frame-04.jpg",
);

/** Send one API request as `account` and return the response, whatever its status. */
export function sendRequest(
  account: Pick<Account, "token"> | null,
  method: string,
  route: string,
  body?: object,
) {
  const isMultipart = body instanceof FormData;
  return fetch(`${API_URL}/api/v1${route}`, {
    method,
    headers: {
      "Idempotency-Key": randomUUID(),
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(!isMultipart && { "Content-Type": "application/json" }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
}

/** Send one API request and return its JSON body. Throws on an error status. */
export async function callApi(...args: Parameters<typeof sendRequest>) {
  const response = await sendRequest(...args);
  const text = await response.text();
  if (!response.ok) throw new Error(`${args[1]} ${args[2]} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export async function getOutbox() {
  return (await fetch(`${API_URL}/dev/outbox`)).json();
}

export async function getSignInCode(email: string): Promise<string> {
  const { emails } = await getOutbox();
  return emails.find((message) => message.to.includes(email)).body.match(/\b\d{6}\b/)[0];
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 13)}@takeboard.test`;
}

/** Sign in through the code flow. A second call for one `email` gives a second device's session. */
export async function signIn(email: string): Promise<Account> {
  await callApi(null, "POST", "/auth/request-code", { email });
  return callApi(null, "POST", "/auth/verify-code", { email, code: await getSignInCode(email) });
}

export async function createAccount(displayName = "Owner"): Promise<Account> {
  const session = await signIn(createEmailAddress());
  return { token: session.token, user: await callApi(session, "PATCH", "/me", { displayName }) };
}

export async function createProject(owner: Account, values: object = {}): Promise<string> {
  const id = randomUUID();
  await callApi(owner, "POST", "/projects", {
    id,
    title: "Night Ferry",
    aspectRatio: "16:9",
    ...values,
  });
  return id;
}

/** Create a row in `table`, such as "shots" or "scenes", and return its id. */
export async function createRow(
  account: Account,
  projectId: string,
  table: string,
  values: object,
): Promise<string> {
  const row = { id: randomUUID(), ...values };
  await callApi(account, "POST", `/projects/${projectId}/${table}`, row);
  return row.id;
}

export async function createShots(
  account: Account,
  projectId: string,
  shots: object[],
): Promise<string[]> {
  const shotIds: string[] = [];
  for (const values of shots) shotIds.push(await createRow(account, projectId, "shots", values));
  return shotIds;
}

export async function uploadImage(
  account: Account,
  projectId: string,
  shotId: string,
): Promise<string> {
  const id = randomUUID();
  const form = new FormData();
  form.set("id", id);
  form.set(
    "file",
    new Blob([await readFile(SAMPLE_IMAGE_PATH)], { type: "image/jpeg" }),
    "frame.jpg",
  );
  await callApi(account, "POST", `/projects/${projectId}/shots/${shotId}/images`, form);
  return id;
}

/** Create an account and add it to the project through an invite. */
export async function addMember(
  owner: Account,
  projectId: string,
  role: string,
  displayName = role,
): Promise<Account> {
  const member = await createAccount(displayName);
  const invite = await callApi(owner, "POST", `/projects/${projectId}/invites`, {
    email: member.user.email,
    role,
  });
  await callApi(member, "POST", `/invites/${invite.token}/accept`);
  return member;
}

/** Return the project's stored, undeleted shots in story order. */
export async function getShots(account: Account, projectId: string) {
  const { shots } = await callApi(account, "GET", `/projects/${projectId}/changes`);
  return shots
    .filter((shot) => !shot.deletedAt)
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Add many shots in one request. A shot's `sceneIndex` refers to `scenes`. */
export async function importShots(
  account: Account,
  projectId: string,
  shots: object[],
  scenes: object[] = [],
): Promise<void> {
  await callApi(account, "POST", `/projects/${projectId}/imports`, {
    id: randomUUID(),
    scenes,
    shots,
    keepNumbers: false,
  });
}
