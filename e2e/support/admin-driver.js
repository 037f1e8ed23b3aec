import { findAccessibilityViolations } from './axe.js';

/** Drives the built back office, which the test backend serves. */
export function createAdminDriver(page, backend) {
  async function setColorScheme(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (expected) => getComputedStyle(document.documentElement).colorScheme === expected,
      colorScheme,
    );
  }

  return {
    page,
    setColorScheme,

    /**
     * Loads the page at `path`. With `roles`, it first signs in a new account that has them, and
     * resolves to that account's HTTP client.
     */
    async open(path, ...roles) {
      const staff = roles.length > 0 ? await backend.signInStaff(...roles) : undefined;
      if (staff) {
        const domain = new URL(backend.url).hostname;
        await page.context().addCookies([{ ...staff.cookie, domain, path: '/staff' }]);
      }
      // A change of the fragment alone would not load the page again.
      await page.goto('about:blank');
      await page.goto(`${backend.url}/admin/#${path}`);
      await page.getByRole('heading', { level: 1 }).waitFor();
      return staff;
    },

    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (label) => page.getByLabel(label, { exact: true }),

    /** Fills each field that `valuesByLabel` names. */
    async fillFields(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel))
        await this.getField(label).fill(value);
    },

    /** Presses the button `name` in the open dialog, and waits for that button to go. */
    async confirmDialog(name) {
      const button = page.getByRole('dialog').getByRole('button', { name });
      await button.click();
      await button.waitFor({ state: 'detached' });
    },

    /** What axe-core reports on the current page, in the dark and then in the light theme. */
    async findAccessibilityViolations() {
      // A toast that starts to fade during the check would be measured half transparent.
      await page.emulateMedia({ reducedMotion: 'reduce' });
      return findAccessibilityViolations(page, setColorScheme);
    },
  };
}
