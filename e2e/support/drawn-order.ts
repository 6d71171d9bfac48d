import { expect } from "@playwright/test";

/** Where each piece of an element's text is drawn, from the left. */
export function positionsOf(locator, pieces) {
  return locator.evaluate((element, wanted) => {
    const node = element.firstChild;
    return wanted.map((piece) => {
      const range = document.createRange();
      range.setStart(node, node.data.indexOf(piece));
      range.setEnd(node, node.data.indexOf(piece) + piece.length);
      return range.getBoundingClientRect().x;
    });
  }, pieces);
}

export async function expectLeftToRight(locator, ...pieces) {
  const positions = await positionsOf(locator, pieces);
  expect(positions).toEqual([...positions].sort((a, b) => a - b));
}
