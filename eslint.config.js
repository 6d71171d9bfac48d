const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// A folder may import only from those after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "stores",
  "services",
  "i18n",
  "gradebook",
  "engine",
  "constants",
  "types",
];

const utility = (names) => `/(^|[\\s:!])-?(${names.join("|")})($|[\\s-])/`;

const PHYSICAL_CLASS = utility([
  "[mp][lr]",
  "scroll-[mp][lr]",
  "(left|right)(?=-)",
  "text-(left|right)",
  "border-[lr]",
  "rounded-[tb]?[lr]",
]);
// These look right in a browser. On phones NativeWind drops them, or applies them in both directions.
const BROKEN_CLASS = utility([
  "text-(start|end)",
  "space-x",
  "divide-x",
  "border-[se]",
]);
const DIRECTION_VARIANT = "/(^|[\\s:])(rtl|ltr):/";
const LETTER_SPACING = utility(["tracking(?=-)"]);

const inStrings = (pattern, message) => [
  { selector: `Literal[value=${pattern}]`, message },
  { selector: `TemplateElement[value.raw=${pattern}]`, message },
];

const WORDS = "/[A-Za-z\\u00c0-\\u00ff\\u0600-\\u06ff\\u4e00-\\u9fff]/";
const TEXT_PROP =
  "JSXAttribute[name.name=/^(title|label|hint|text|message|detail|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/]";
const SHOWN = `:matches(JSXElement, JSXFragment, ${TEXT_PROP}) > JSXExpressionContainer`;

const INTERFACE_RULES = [
  ...inStrings(PHYSICAL_CLASS, "Use start and end, not left and right."),
  ...inStrings(BROKEN_CLASS, "This class breaks on phones."),
  ...inStrings(DIRECTION_VARIANT, "On phones, rtl: and ltr: always apply."),
  ...inStrings(LETTER_SPACING, "Letter-spacing breaks up Arabic."),
  {
    selector:
      "Property[key.name=/^(left|right|textAlign|letterSpacing|(margin|padding|border)(Top|Bottom)?(Left|Right).*)$/]",
    message: "Use start and end, not left and right.",
  },
  ...[
    `JSXText[value=${WORDS}]`,
    `${TEXT_PROP} > Literal`,
    `${SHOWN} > Literal[value=${WORDS}]`,
    `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORDS}]`,
    `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
  ].map((selector) => ({ selector, message: "Put text through t()." })),
];

const noReact = {
  patterns: [
    {
      regex: "^(react|expo|@react|@expo|zustand)",
      message: "This folder is pure.",
    },
  ],
};

const bareControls = {
  paths: ["react-native", "react-native-gesture-handler"].map((name) => ({
    name,
    importNames: [
      "Pressable",
      "Button",
      "Switch",
      "TextInput",
      "TouchableHighlight",
      "TouchableNativeFeedback",
      "TouchableOpacity",
      "TouchableWithoutFeedback",
    ],
    allowTypeImports: true,
    message: "Use Tappable or TextField, which keep the double-tap rule.",
  })),
};

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // It parses every package that is imported, to find what `tsc` or a test would.
      "import/namespace": "off",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "no-restricted-syntax": ["error", ...INTERFACE_RULES],
      "no-restricted-imports": ["error", bareControls],
      // Metro warns of a cycle at each start, and may hand out a module that has not run yet.
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `./src/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
          })),
        },
      ],
    },
  },
  {
    files: ["src/{engine,gradebook,i18n}/**/*.ts"],
    rules: { "no-restricted-imports": ["error", noReact] },
  },
]);
