import { expect, type Page } from '@playwright/test';

/** A toast hides itself after a timeout, so the page logs it and no slow poll can miss it. */
export async function expectToast(page: Page, pattern: RegExp, action: () => Promise<void>) {
  const statusLog = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    const observer = new MutationObserver(() => {
      for (const element of document.querySelectorAll('[role=status]')) {
        if (element.checkVisibility({ visibilityProperty: true })) texts.add(element.textContent);
      }
    });
    observer.observe(document.body, { childList: true, characterData: true, subtree: true });
    return { texts, observer };
  });

  await action();

  await expect
    .poll(() => statusLog.evaluate(({ texts }) => [...texts]))
    .toContainEqual(expect.stringMatching(pattern));
  await statusLog.evaluate(({ observer }) => observer.disconnect());
}
