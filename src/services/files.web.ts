import { getDocumentAsync } from "expo-document-picker";
import type { Delivery, PickedText } from "./files";

export const SAVES_TO_FOLDER = false;

/** Safari reads the address only once the student has allowed the download. */
const DOWNLOAD_MS = 60_000;

export async function shareFile(name: string, text: string): Promise<Delivery> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([text], { type: "application/json" }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  return "handedOver";
}

export const saveFile = shareFile;

export async function pickText(maxBytes: number): Promise<PickedText | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return file.size > maxBytes ? "tooLarge" : { text: await file.text() };
}
