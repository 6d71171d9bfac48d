import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export type PickedText = { text: string } | "tooLarge" | "notText";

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
export async function pickText(maxBytes: number): Promise<PickedText | null> {
  // Android would copy even a film, on its main thread. It can read the file where it is.
  const isCopy = Platform.OS === "ios";
  const result = await alone(() =>
    getDocumentAsync({ copyToCacheDirectory: isCopy }),
  );
  const picked = result?.assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  try {
    return file.size > maxBytes ? "tooLarge" : { text: await file.text() };
  } catch (error) {
    // The copy is the app's own, so iOS fails only on bytes that are not text.
    if (isCopy) return "notText";
    throw error;
  } finally {
    if (isCopy) file.delete();
  }
}
