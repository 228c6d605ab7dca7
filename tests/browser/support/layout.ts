import type { Page } from '@playwright/test';
import { expect } from './fixtures.ts';

/** Names each control or text that runs off the screen's side, and each control that is cut or squeezed. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS = 'input, textarea, [role=button], [role=tab], [role=radio], [role=switch]';
    const stage = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const found = document.documentElement.scrollWidth > innerWidth ? ['the page'] : [];
    for (const element of stage.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
      if (!element.checkVisibility({ opacityProperty: true })) continue;
      const box = element.getBoundingClientRect();
      let [left, right, scrolls] = [0, innerWidth, false];
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const { overflowX } = getComputedStyle(outer);
        scrolls ||= overflowX === 'auto';
        if (overflowX === 'visible') continue;
        const frame = outer.getBoundingClientRect();
        [left, right] = [Math.max(left, frame.left), Math.min(right, frame.right)];
      }
      const cut = !scrolls && (box.left < left - 1 || box.right > right + 1);
      const squeezed =
        element.matches(CONTROLS) &&
        !element.matches('input, textarea') &&
        (box.width < 24 || element.scrollWidth > element.clientWidth + 1);
      if (cut || squeezed) found.push(element.ariaLabel ?? element.textContent);
    }
    return found;
  });

export const expectToFit = (page: Page, screen: string) =>
  expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => misfits(page), screen)
    .toEqual([]);
