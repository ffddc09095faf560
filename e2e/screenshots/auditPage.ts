import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Lists each control without a role, a name or a large enough target, and each text or control that leaves the window. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
    const roleSelector = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();
    // Seven columns drawn to scale cannot hold full-size targets on a narrow phone. The day view has one for each slot.
    const weekGridSelector = '[data-testid=schedule-week] *, [data-testid^=schedule-weekday-]';
    // Timeline's own touchables take no props. Each row inside them has a role and a name, and is audited.
    const timelineSelector = '[data-testid^=schedule-day] :not([role])';
    const getName = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;

    const listVisible = (selector: string) =>
      Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );

    function isInHorizontalScroller({ parentElement: parent }: Element): boolean {
      return parent !== null && (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent));
    }

    function listControlProblems(control: HTMLElement): string[] {
      const { offsetWidth: width, offsetHeight: height } = control;
      const description = `<${control.localName}> "${getName(control)}"`;
      return [
        !control.matches(roleSelector) && `${description} has no role`,
        !getName(control) && `${description} has no name`,
        Math.min(width, height) < minTargetSize &&
          !control.matches(weekGridSelector) &&
          `${description} measures ${width}×${height}`,
      ].filter((problem) => problem !== false);
    }

    function isOverflowing(element: HTMLElement): boolean {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > document.documentElement.clientWidth + 1) && !isInHorizontalScroller(element);
    }

    // react-native-web gives a Pressable a tabindex of 0, and a Text a dir of auto.
    return [
      ...listVisible(`${roleSelector}, [tabindex="0"]:not(${timelineSelector})`).flatMap(listControlProblems),
      ...listVisible(`${roleSelector}, [dir=auto]`)
        .filter(isOverflowing)
        .map((element) => `"${getName(element)}" overflows the window`),
    ];
  }, MIN_TARGET_SIZE);
}
