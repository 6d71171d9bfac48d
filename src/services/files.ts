import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export type PickedText = { text: string } | "tooLarge" | "notText";

/** "handedOver" where a share sheet or a browser took the file, and says no more of it. */
export type Delivery = "saved" | "handedOver" | "cancelled";

/** Android's share sheet has no "Save to Files", so there saving and sharing are two things. */
export const SAVES_TO_FOLDER = Platform.OS === "android";

const MIME_TYPE = "application/json";

/** Android's folder picker would open on the storage's root, which it refuses. */
const DOCUMENTS =
  "content://com.android.externalstorage.documents/document/primary%3ADocuments";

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

export async function shareFile(name: string, text: string): Promise<Delivery> {
  const delivery = await alone<Delivery>(async () => {
    // It stays in the cache, since the app that takes it may read it later.
    const file = new File(Paths.cache, name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: "public.json" });
    return "handedOver";
  });
  return delivery ?? "cancelled";
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync(DOCUMENTS);
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED")
      return null;
    throw error;
  }
}

export async function saveFile(name: string, text: string): Promise<Delivery> {
  if (!SAVES_TO_FOLDER) return shareFile(name, text);
  const folder = await alone(pickFolder);
  if (!folder) return "cancelled";
  const file = folder.createFile(name, MIME_TYPE);
  try {
    await file.write(text);
  } catch (error) {
    // An empty file would pass for a backup.
    file.delete();
    throw error;
  }
  return "saved";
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
