export { ClearImagined } from "./clear-imagined";
export { LanguagePicker } from "./language-picker";
export { ProfileEditor } from "./profile-editor";
export { ProfileFields } from "./profile-fields";
export { ProfileList } from "./profile-list";
export { ProfileSwitcher } from "./profile-switcher";
