import AsyncStorage from "@react-native-async-storage/async-storage";
import { defaultSettings } from "@/gradebook";
import { phoneLanguage } from "./phone-locale";
import { createStorage } from "./storage";

export const deviceStorage = createStorage(AsyncStorage, () =>
  defaultSettings(phoneLanguage()),
);
