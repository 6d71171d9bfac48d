/** Runs in the page. Lists what a student would trip on in the layout, and all the text they meet. */
export function inspect() {
  const faults = [];
  const texts = [];
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const describe = (element) =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');

  const channelsOf = (colour) => colour.match(/[\d.]+/g).map(Number);

  /** WCAG's relative luminance. */
  function luminanceOf(colour) {
    const [red, green, blue] = channelsOf(colour)
      .map((channel) => channel / 255)
      .map((part) =>
        part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
      );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function groundOf(element) {
    const { backgroundColor } = getComputedStyle(element);
    const isClear = channelsOf(backgroundColor)[3] === 0;
    return isClear ? groundOf(element.parentElement) : backgroundColor;
  }

  function checkContrast(element) {
    if (element.closest('[aria-disabled="true"]')) return;
    const both = [getComputedStyle(element).color, groundOf(element)].map(
      (colour) => luminanceOf(colour) + 0.05,
    );
    if (Math.max(...both) / Math.min(...both) < 4.5)
      faults.push(`low contrast: ${describe(element)}`);
  }

  function checkText(node) {
    const element = node.parentElement;
    const range = document.createRange();
    const frames = [
      document.documentElement,
      element.closest("[role]") ?? root,
    ];
    for (let box = element; box !== root; box = box.parentElement) {
      if (box === element || getComputedStyle(box).overflowX !== "visible")
        frames.push(box);
    }
    // Word by word, since a space at the end of a line hangs outside its box.
    for (const word of node.data.matchAll(/\S+/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const isOutside = frames
        .map((frame) => frame.getBoundingClientRect())
        .some((frame) => left < frame.left - 1 || right > frame.right + 1);
      if (isOutside) faults.push(`overflows: ${word[0]}`);
    }
    if (element.scrollHeight > element.clientHeight + 2)
      faults.push(`clipped: ${describe(element)}`);
    if (getComputedStyle(element).letterSpacing !== "normal")
      faults.push(`letter-spaced: ${describe(element)}`);
    for (const word of node.data.matchAll(
      /[\p{Script=Latin}\p{Script=Arabic}]{2,}/gu,
    )) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = new Set(
        [...range.getClientRects()].map(({ top }) => Math.round(top / 10)),
      );
      if (lines.size > 1) faults.push(`broken in mid-word: ${word[0]}`);
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.trim() || !isShown(node.parentElement)) continue;
    texts.push(node.data);
    checkText(node);
    checkContrast(node.parentElement);
  }

  for (const control of root.querySelectorAll(
    '[tabindex="0"], button, input',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (
      !isShown(control) ||
      width * height === 0 ||
      control.querySelector("button")
    )
      continue;
    if (!control.role && control.tagName !== "INPUT")
      faults.push(`no role: ${describe(control)}`);
    if (!/[\p{L}\d]/u.test(describe(control)))
      faults.push(`no name: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < 43.5)
      faults.push(`under 44 px: ${describe(control)}`);
    texts.push(control.ariaLabel ?? "", control.placeholder ?? "");
  }
  return { faults, texts };
}

/** Runs in the page. A card's words, but for the bar's labels. A name is one word. */
export function wordsOnCard(card) {
  const parts = [];
  const walker = document.createTreeWalker(card, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    if (!parentElement.closest("[aria-hidden]")) parts.push(data);
  }
  return parts
    .join(" ")
    .replace(/\u2068[^\u2069]*\u2069/g, "name")
    .split(/\s/)
    .filter((word) => /[\p{L}\d—]/u.test(word));
}
