/**
 * Describes each visible text that leaves the viewport, is wider than its input, or wraps inside a word.
 * It runs in the page, so it cannot refer to anything outside its own body.
 */
export function findTextOverflows(): string[] {
  const WORD_PATTERN = /[\p{L}\d][\p{L}\d.,]*/gu;
  const TOLERANCE_PX = 1;

  function isVisible(element: Element): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden="true"], .skip-link');
  }

  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX } = getComputedStyle(element);
    return overflowX === 'auto' || overflowX === 'scroll' || isInHorizontalScrollView(element.parentElement);
  }

  function listLineBoxes(node: Text, startIndex = 0, endIndex = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return Array.from(range.getClientRects()).filter(({ width }) => width > 0);
  }

  function checkTextNode(node: Text): string[] {
    const lineBoxes = listLineBoxes(node);
    const isOutside = lineBoxes.some(
      ({ left, right }) => left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX,
    );
    if (isOutside && !isInHorizontalScrollView(node.parentElement))
      return [`"${node.data}" leaves the viewport`];
    if (lineBoxes.length < 2) return [];
    return Array.from(node.data.matchAll(WORD_PATTERN))
      .filter(({ 0: word, index }) => listLineBoxes(node, index, index + word.length).length > 1)
      .map(([word]) => `"${node.data}" wraps inside "${word}"`);
  }

  function checkElement(element: Element): string[] {
    if (element instanceof HTMLInputElement) {
      const isClipped = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
      return isClipped ? [`"${element.value}" is wider than its input`] : [];
    }
    return Array.from(element.childNodes).flatMap((node) =>
      node instanceof Text ? checkTextNode(node) : [],
    );
  }

  return Array.from(document.body.querySelectorAll('*')).filter(isVisible).flatMap(checkElement);
}
