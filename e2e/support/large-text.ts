import { expect, type Page } from '@playwright/test';

/** The narrowest phone. */
const SMALL_PHONE = { width: 320, height: 568 };

/** Runs in the page. Lists what makes the screen in front hard to use. */
function findLayoutFaults(): string[] {
  // Longer words cannot fit on a line at this size.
  const MAX_UNBROKEN_LETTERS = 11;
  const MIN_SCROLLING_HEIGHT = 200;
  const faults = new Set<string>();

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const holder = node.parentElement!;
    const text = node.textContent!.trim();
    if (!text || !holder.checkVisibility() || holder.closest('[aria-hidden=true], [data-pannable]')) continue;
    const box = holder.getBoundingClientRect();
    const style = getComputedStyle(holder);
    const fontSize = parseFloat(style.fontSize);
    const name = `“${text.slice(0, 40)}”`;

    let sideScroller = false;
    for (let frame = holder.parentElement; frame && !sideScroller; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const bounds = frame.getBoundingClientRect();
      sideScroller = overflowX === 'auto';
      const outside = box.left < bounds.left - 1 || box.right > bounds.right + 1;
      if (outside && overflowX === 'hidden') faults.add(`${name} runs over the side`);
      if (overflowY === 'auto') break;
      if (overflowY === 'hidden' && (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1)) {
        faults.add(`${name} is cut off`);
      }
    }

    const isShortened = style.textOverflow === 'ellipsis' && holder.scrollWidth > holder.clientWidth + 1;
    if (isShortened && box.width < 4 * fontSize) faults.add(`${name} is shortened to almost nothing`);

    // An address has to break somewhere.
    if (/:\/\/|\w@/.test(text)) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{N}’]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= MAX_UNBROKEN_LETTERS) faults.add(`“${word}” is split in ${name}`);
    }
  }

  for (const area of document.querySelectorAll('div:not([aria-hidden=true] *)')) {
    const scrolls = getComputedStyle(area).overflowY === 'auto' && area.scrollHeight > area.clientHeight;
    if (scrolls && area.clientHeight < MIN_SCROLLING_HEIGHT)
      faults.add(`only ${area.clientHeight}px are left to scroll in`);
  }
  return [...faults];
}

/** Sets the browser's own font size to 200%, on a screen 320 wide. */
export async function enlargeText(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize(SMALL_PHONE);
}

/** After `enlargeText`: no word is split, cut off or pushed over the side, and the content has room to scroll. */
export async function expectReadable(page: Page, screen = page.url()): Promise<void> {
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message: screen, timeout: 3000 })
    .toEqual([]);
}
