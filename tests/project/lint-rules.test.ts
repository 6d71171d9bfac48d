import { spawnSync } from "node:child_process";

/** The lines of a source file that a rule rejects. */
function rejected(file, rule, lines) {
  const { stdout } = spawnSync(
    `npx eslint --format json --stdin --stdin-filename ${file}`,
    {
      shell: true,
      input: lines.join("\n"),
      encoding: "utf8",
    },
  );
  const { messages } = JSON.parse(stdout)[0];
  return lines.filter((_, index) =>
    messages.some(({ line, ruleId }) => line === index + 1 && ruleId === rule),
  );
}

test("what breaks right-to-left or translation is rejected, and its right form is not", () => {
  const classes = (names) =>
    names.split(" ").map((name) => `<View className="flex-1 ${name}" />;`);
  const bad = [
    ...classes(
      "ml-2 -mr-1 pl-4 active:pr-2 left-0 right-4 text-left border-l rounded-tr-xl",
    ),
    ...classes(
      "rtl:flex-row ltr:ms-1 text-start text-end space-x-2 divide-x border-s-2 tracking-wide",
    ),
    "<View className={`p-1 ${x} mr-2`} />;",
    "<View style={{ marginLeft: 4 }} />;",
    "<Text>Save</Text>;",
    '<Text>{x ? "Yes" : y}</Text>;',
    '<Button label="Save" />;',
  ];
  const good = [
    ...classes(
      "ms-2 -me-1 ps-4 start-0 end-4 rounded-s-xl rounded-lg gap-x-2 border-line text-center",
    ),
    '<Text role="heading">{t("action.save")}</Text>;',
  ];
  expect(
    rejected("src/screens/sample.tsx", "no-restricted-syntax", [
      ...bad,
      ...good,
    ]),
  ).toEqual(bad);
});

test("imports point down the layers, never up", () => {
  const up = 'import "@/stores/toast-store";';
  const lines = [up, 'import "@/engine";'];
  expect(
    rejected("src/gradebook/sample.ts", "import/no-restricted-paths", lines),
  ).toEqual([up]);
});

test("a control that would escape the double-tap rule is rejected", () => {
  const bad = [
    'import { Pressable } from "react-native";',
    'import { TextInput } from "react-native";',
    'import { TouchableOpacity } from "react-native-gesture-handler";',
  ];
  const lines = [...bad, 'import { View } from "react-native";'];
  expect(
    rejected("src/components/ui/sample.tsx", "no-restricted-imports", lines),
  ).toEqual(bad);
});
