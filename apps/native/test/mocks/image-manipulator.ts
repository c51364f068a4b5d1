import { randomUUID } from "node:crypto";

import { File, Paths } from "expo-file-system";

type Size = { width: number; height: number };

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** Reads the source size from a URI such as `file:///photo-4000x3000.jpg`. A URI with "corrupt" fails to decode. */
function manipulate(uri: string) {
  const [, width = 4000, height = 3000] = /(\d+)x(\d+)/.exec(uri) ?? [];
  let size: Size = { width: Number(width), height: Number(height) };

  const context = {
    release() {},
    resize(target: Partial<Size>) {
      const scale = target.width
        ? target.width / size.width
        : (target.height ?? size.height) / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    async renderAsync() {
      if (uri.includes("corrupt")) throw new Error(`Cannot decode ${uri}.`);
      const renderedSize = size;
      async function saveAsync() {
        const file = new File(Paths.cache, `${randomUUID()}.jpg`);
        await file.write(uri);
        return { ...renderedSize, uri: file.uri };
      }
      return { ...renderedSize, saveAsync, release() {} };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
