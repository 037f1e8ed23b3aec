import axe from 'axe-core';

/** Runs in the page. Colours are measured only once their transitions have ended. */
async function findViolations() {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** What axe-core reports on `page`, in the dark and then in the light theme. */
export async function findAccessibilityViolations(page, setColorScheme) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = [];
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(colorScheme);
    const descriptions = await page.evaluate(findViolations);
    violations.push(...descriptions.map((description) => `${colorScheme} ${description}`));
  }
  return violations;
}
