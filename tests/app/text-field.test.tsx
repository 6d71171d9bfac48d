import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { year } from "../../scripts/years/builders";
import { launch, t, tap } from "../support/phone-app";

test.each(["ar", "fr"])(
  "in %s, only a field aligned right on Android is multiline, and Enter still submits",
  async (language) => {
    await launch([year("L2", [])], { language });
    await tap(t("add.semester"));
    const multiline = language === "ar" && Platform.OS === "android";
    const field = (key) => screen.getByLabelText(t(key)).props;
    expect(field("field.name")).toMatchObject({
      multiline,
      submitBehavior: "submit",
    });
    expect(field("field.weight.period")).toMatchObject({
      multiline,
      submitBehavior: "blurAndSubmit",
    });
  },
);
