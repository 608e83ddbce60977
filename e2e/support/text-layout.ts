import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from this module. */
function findFaultsInPage(): string[] {
  /** A glyph's box can exceed its line by this fraction of its height without losing ink. */
  const LINE_TOLERANCE = 0.25;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  const listAncestors = (element: Element | null): Element[] =>
    element ? [element, ...listAncestors(element.parentElement)] : [];
  const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  function isClipped(line: DOMRect, ancestors: Element[]): boolean {
    return AXES.some(({ overflow, start, end }) => {
      const tolerance = start === 'top' ? line.height * LINE_TOLERANCE : 1;
      for (const ancestor of ancestors) {
        const value = getComputedStyle(ancestor)[overflow];
        if (isScrollable(value)) return false;
        const box = ancestor.getBoundingClientRect();
        const isOutside = line[start] < box[start] - tolerance || line[end] > box[end] + tolerance;
        if (value !== 'visible' && isOutside) return true;
      }
      return false;
    });
  }

  function overlaps(a: DOMRect, b: DOMRect): boolean {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return width > 2 && height > Math.min(a.height, b.height) * 2 * LINE_TOLERANCE;
  }

  const lines = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const text = node.textContent?.trim();
    if (!text || !element?.checkVisibility({ opacityProperty: true })) continue;
    if (element.closest('[style*=ionicons], .maplibregl-map')) continue;
    const ancestors = listAncestors(element);
    const styles = ancestors.map((ancestor) => getComputedStyle(ancestor));
    // `numberOfLines` shortens a preview on purpose.
    if (styles.some((style) => style.textOverflow === 'ellipsis')) continue;

    const scroller = ancestors[styles.findIndex((style) => isScrollable(style.overflowY))];
    // A line's trailing space may hang outside its box, so each word is measured.
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      for (const box of Array.from(range.getClientRects())) {
        lines.push({ element, text, box, ancestors, scroller });
      }
    }
  }

  const faults = new Set<string>();
  for (const [index, { element, text, box, ancestors, scroller }] of lines.entries()) {
    if (isClipped(box, ancestors)) faults.add(`clipped: ${text}`);
    // Text in another scroll view belongs to another layer, such as a dialog.
    for (const other of lines.slice(index + 1)) {
      const isNeighbor = scroller && other.scroller === scroller && other.element !== element;
      if (isNeighbor && overlaps(box, other.box)) faults.add(`overlap: ${text} / ${other.text}`);
    }
  }
  return [...faults];
}

/** Lists text that is cut off where no scrolling reveals it, or that overlaps other text. */
export function listTextLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findFaultsInPage);
}
