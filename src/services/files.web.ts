import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./files";

export async function shareFile(name: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([text], { type: "application/json" }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}
