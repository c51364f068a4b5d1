import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

import { createPrefixRange } from "@/utils/create-prefix-range";

const store = createStore("takeboard-images", "files");

export async function hasFile(path: string): Promise<boolean> {
  return (await store("readonly", (objectStore) => promisifyRequest(objectStore.count(path)))) > 0;
}

export function listFiles(directoryPath: string): Promise<string[]> {
  return store("readonly", async (objectStore) => {
    const request = objectStore.getAllKeys(createPrefixRange(`${directoryPath}/`));
    return (await promisifyRequest(request)).map(String);
  });
}

export async function getFileUri(path: string): Promise<string | null> {
  const file = await readFile(path);
  return file && URL.createObjectURL(file);
}

export async function readFile(path: string): Promise<Blob | null> {
  return (await get<File>(path, store)) ?? null;
}

export async function readFileAsDataUri(path: string): Promise<string | null> {
  const file = await readFile(path);
  if (!file) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export function writeFile(path: string, bytes: ArrayBuffer): Promise<void> {
  return set(path, new File([bytes], "image.jpg", { type: "image/jpeg" }), store);
}

export async function importFile(path: string, uri: string): Promise<void> {
  // A pending image exists nowhere else, so the browser is asked not to evict this origin's storage.
  void navigator.storage.persist();
  await writeFile(path, await (await fetch(uri)).arrayBuffer());
}

export function deleteFile(path: string): Promise<void> {
  return del(path, store);
}

export function deleteDirectory(path: string): Promise<void> {
  return store("readwrite", (objectStore) => {
    objectStore.delete(createPrefixRange(`${path}/`));
    return promisifyRequest(objectStore.transaction);
  });
}
