import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
  size: number;
  text: () => Promise<string>;
}

let isSheetOpen = false;

/** The phone opens one sheet at a time, and fails a second request. A double tap makes one. */
async function alone<Result>(open: () => Promise<Result>) {
  if (isSheetOpen) return null;
  isSheetOpen = true;
  try {
    return await open();
  } finally {
    isSheetOpen = false;
  }
}

/** Resolves whether or not the student goes through with the share sheet, so it proves no save. */
export async function shareFile(name: string, text: string): Promise<void> {
  await alone(() => {
    // It stays in the cache, since the app that takes it may read it later.
    const file = new File(Paths.cache, name);
    file.write(text);
    return shareAsync(file.uri, {
      mimeType: "application/json",
      UTI: "public.json",
    });
  });
}

/** Null if the student cancels. Any type, since chat apps pass JSON on under others. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await alone(() => getDocumentAsync()))?.assets?.[0];
  return picked ? new File(picked.uri) : null;
}
