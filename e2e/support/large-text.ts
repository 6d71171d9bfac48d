// A phone's text size, in a browser that has none.
import { expect, type Page } from "@playwright/test";

/** Runs in the page. Scales each text as a phone does: its size and its lines, up to its own limit. */
function scaleTexts(fontScale) {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];
  const ruleOf = new Map();

  function scale(element, limit) {
    const factor = Math.min(fontScale, limit ?? Infinity);
    const look = [element.className, element.style.fontSize, factor].join();
    if (!ruleOf.has(look)) {
      delete element.dataset.scaled;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const lines = parseFloat(lineHeight) * factor;
      ruleOf.set(look, ruleOf.size);
      sheet.insertRule(`[data-scaled="${ruleOf.get(look)}"] {
        font-size: ${parseFloat(fontSize) * factor}px !important;
        line-height: ${lines ? `${lines}px` : "normal"} !important;
      }`);
    }
    element.dataset.scaled = ruleOf.get(look);
  }

  // react-native-web drops `maxFontSizeMultiplier`, so it is read from React's tree.
  function walk(first, text?) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const props = Object(fiber.memoizedProps);
      const own = "maxFontSizeMultiplier" in props ? props : text;
      const isElement = typeof fiber.type === "string";
      if (isElement && (own || fiber.type === "input"))
        scale(fiber.stateNode, own?.maxFontSizeMultiplier);
      walk(fiber.child, isElement ? undefined : own);
    }
  }

  new MutationObserver(() => {
    const root = Object.entries(document.getElementById("root") ?? {}).find(
      ([key]) => key.startsWith("__reactContainer"),
    );
    if (root) walk(root[1].stateNode.current);
  }).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ["class", "style"],
  });
}

/** Call it before the launch. */
export async function setTextSize(page: Page, fontScale: number) {
  if (fontScale === 1) return;
  await page.addInitScript(scaleTexts, fontScale);
  await page.route("**/js/web/index-*.js", async (route) => {
    const code = await (await route.fetch()).text();
    expect(code.includes("fontScale:1")).toBe(true);
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: code.replaceAll("fontScale:1", `fontScale:${fontScale}`),
    });
  });
}
