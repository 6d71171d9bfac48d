import { expect } from "@playwright/test";

/** Where each piece of an element's text is drawn, from the left. */
export function positionsOf(locator, pieces) {
  return locator.evaluate((element, wanted) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return wanted.map((piece) => {
      const node = nodes.find(({ data }) => data.includes(piece));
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
