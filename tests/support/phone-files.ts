// Stands in for expo-file-system, expo-sharing and expo-document-picker, after their Kotlin and Swift.
import { isUtf8 } from "node:buffer";
import { Platform } from "react-native";

const CACHE = "file:///cache/";
const FOLDER =
  "content://com.android.externalstorage.documents/tree/Documents/";
const isAndroid = Platform.OS === "android";

/** What the phone holds, and the system sheets that are open, which a test answers as a student. */
export const phone = {
  files: new Map(),
  filesRead: [],
  isFull: false,
  shareSheets: [],
  picker: null,
  folderPicker: null,
  inFolder: () =>
    [...phone.files]
      .filter(([uri]) => uri.startsWith(FOLDER))
      .map(([uri, bytes]) => ({
        name: uri.slice(FOLDER.length),
        text: bytes.toString(),
      })),
  cached: () => [...phone.files.keys()].filter((uri) => uri.startsWith(CACHE)),
  reset() {
    Object.assign(phone, {
      files: new Map(),
      filesRead: [],
      isFull: false,
      shareSheets: [],
      picker: null,
      folderPicker: null,
    });
  },
};

export const Paths = { cache: { uri: CACHE } };

export class File {
  constructor(parent, name = "") {
    this.uri = (parent.uri ?? parent) + name;
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? null;
  }

  /** It makes the file, or replaces all of it. Asynchronous, as it is from SDK 58. */
  async write(text) {
    await Promise.resolve();
    if (phone.isFull) throw new Error("No space left on device");
    phone.files.set(this.uri, Buffer.from(text));
  }

  async text() {
    const bytes = phone.files.get(this.uri);
    if (!bytes) throw new Error("No such file");
    phone.filesRead.push(this.uri);
    // Kotlin replaces what it cannot decode, and Swift throws.
    if (!isAndroid && !isUtf8(bytes)) throw new Error("Unknown text encoding");
    return bytes.toString();
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error("No such file");
  }
}

/** A folder that Android's picker gave, where only `createFile` can make a file. */
export class Directory {
  static pickDirectoryAsync(startsIn) {
    return new Promise((resolve, reject) => {
      const refuse = (code) => () =>
        reject(Object.assign(new Error(code), { code }));
      phone.folderPicker = {
        startsIn,
        pick: () => resolve(new Directory()),
        cancel: refuse("ERR_PICKER_CANCELLED"),
        fail: refuse("ERR_UNEXPECTED"),
      };
    }).finally(() => (phone.folderPicker = null));
  }

  createFile(name) {
    phone.files.set(FOLDER + name, Buffer.from(""));
    return new File(FOLDER, name);
  }
}

/** Resolves with nothing when the sheet closes, whether the file was sent or not. */
export async function shareAsync(uri, options) {
  // iOS has no such check, and opens one sheet over the other.
  if (isAndroid && phone.shareSheets.length > 0)
    throw new Error("Another share request is being processed now");
  if (isAndroid && !uri.startsWith("file://"))
    throw new Error("Only local file URLs are supported");
  if (!isAndroid && !phone.files.has(uri))
    throw new Error("You don't have access to the provided file");
  await new Promise((close) =>
    phone.shareSheets.push({
      name: uri.split("/").pop(),
      options,
      text: phone.files.get(uri)?.toString(),
      close,
    }),
  );
  phone.shareSheets.pop();
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (phone.picker) throw new Error("Different document picking in progress");
  const original = isAndroid
    ? "content://com.android.providers.downloads.documents/document/7"
    : "file:///tmp/Inbox/picked.json";
  const uri = copyToCacheDirectory
    ? `${CACHE}DocumentPicker/copy.json`
    : original;
  return new Promise((resolve, reject) => {
    const cancel = () => resolve({ canceled: true, assets: null });
    const fail = () => reject(new Error("Failed to read the document"));
    const give = (size) =>
      resolve({
        canceled: false,
        assets: [{ uri, name: "picked.json", size }],
      });
    phone.picker = {
      cancel,
      fail,
      pick(contents) {
        phone.files.set(uri, Buffer.from(contents));
        give(phone.files.get(uri).length);
      },
      /** A cloud file, with no network: it is listed, and fails when it is first read. */
      pickUnreachable: () =>
        isAndroid && !copyToCacheDirectory ? give(null) : fail(),
    };
  }).finally(() => (phone.picker = null));
}
