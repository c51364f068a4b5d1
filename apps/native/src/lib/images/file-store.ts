import { Directory, File, Paths } from "expo-file-system";

// The document directory, because the system may empty the cache directory at any time.
function getFile(path: string): File {
  return new File(Paths.document, "images", path);
}

export async function hasFile(path: string): Promise<boolean> {
  return getFile(path).exists;
}

/** Returns the paths of the files in `directoryPath`. */
export async function listFiles(directoryPath: string): Promise<string[]> {
  const directory = new Directory(Paths.document, "images", directoryPath);
  return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
}

export async function getFileUri(path: string): Promise<string | null> {
  const file = getFile(path);
  return file.exists ? file.uri : null;
}

/** Returns a value for `FormData.append`. */
export async function readFile(path: string): Promise<Blob | null> {
  const file = getFile(path);
  return file.exists ? file : null;
}

export async function readFileAsDataUri(path: string): Promise<string | null> {
  const file = getFile(path);
  return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
}

export async function writeFile(path: string, bytes: ArrayBuffer): Promise<void> {
  // Written under another name first, so that a killed process never leaves half an image at `path`.
  const partialFile = getFile(`${path}.partial`);
  partialFile.create({ intermediates: true, overwrite: true });
  await partialFile.write(bytes);
  await partialFile.move(getFile(path), { overwrite: true });
}

/** Moves the temporary file at `uri` into the store. */
export async function importFile(path: string, uri: string): Promise<void> {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(file);
}

export async function deleteFile(path: string): Promise<void> {
  const file = getFile(path);
  if (file.exists) file.delete();
}

export async function deleteDirectory(path: string): Promise<void> {
  const directory = new Directory(Paths.document, "images", path);
  if (directory.exists) directory.delete();
}
