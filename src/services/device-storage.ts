import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { defaultSettings } from "@/gradebook";
import { firstSupported } from "@/i18n";
import { createStorage } from "./storage";

export const deviceStorage = createStorage(AsyncStorage, () =>
  defaultSettings(
    firstSupported(getLocales().map(({ languageTag }) => languageTag)),
  ),
);
