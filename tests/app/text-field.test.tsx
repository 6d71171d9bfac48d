import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { year } from "../../scripts/years/builders";
import { launch, t, tap } from "../support/phone-app";

test.each(["ar", "fr"])(
  "in %s, only a field aligned right on Android is multiline, and Enter still submits",
  async (language) => {
    await launch([year("L2", [])], { language });
    await tap(t("add.semester"));
    expect(screen.getByLabelText(t("field.name")).props).toMatchObject({
      multiline: language === "ar" && Platform.OS === "android",
      submitBehavior: "blurAndSubmit",
    });
  },
);
