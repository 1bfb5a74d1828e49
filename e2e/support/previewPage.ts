import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Longer than any transition of the app. */
const ANIMATION_SETTLE_MS = 500;

// prettier-ignore
const ACCESSIBILITY_RULES = [
  'aria-command-name', 'aria-input-field-name', 'aria-progressbar-name', 'aria-toggle-field-name', 'button-name',
  'color-contrast', 'label', 'link-name', 'role-img-alt',
];

/** Drives the app in the browser preview, and the simulated phone through its panel. */
export class PreviewPage {
  constructor(page, t) {
    this.page = page;
    this.t = t;
    // Each modal is a sibling of the app's root element.
    this.phone = page.locator('body > div');
    this.panel = page.locator('aside');
    this.consoleErrors = [];
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && this.consoleErrors.push(message.text()));
  }

  async open(path) {
    await this.page.goto(path);
    const { phoneWidth = 390 } = test.info().project.metadata;
    await this.page.addStyleTag({ content: `:root { --phone-width: ${phoneWidth}px; --phone-radius: 0px }` });
    // The first request waits for Metro to build the bundle.
    await this.phone.getByRole('button').first().waitFor({ timeout: 150_000 });
  }

  getControl(role, name) {
    return this.phone.getByRole(role, { name }).last();
  }

  getText(text) {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  pressButton(name) {
    return this.phone.getByRole('button', { name, exact: true }).last().click();
  }

  /** Presses a row or a field, whose name also contains its value. */
  pressRow(partialName) {
    return this.getControl('button', partialName).click();
  }

  selectRadio(partialName) {
    return this.getControl('radio', partialName).click();
  }

  enterText(label, text) {
    return this.phone.getByLabel(label).and(this.page.locator('input, textarea')).last().fill(text);
  }

  setCondition(name, value) {
    return this.panel.locator(`select[name=${name}]`).selectOption(value);
  }

  async submitPanelField(label, text) {
    await this.panel.getByLabel(label).fill(text);
    await this.panel.getByLabel(label).press('Enter');
  }

  sayAnswer(text) {
    return this.submitPanelField('Spoken answer', text);
  }

  async chooseFile(name, content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('import.pickFile'));
    await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async restoreBackup(backupText) {
    await this.pressButton(this.t('home.import'));
    await this.chooseFile('backup.jsonl', backupText);
    await this.pressButton(this.t('backup.restore'));
    await this.getText(this.t('home.yourLists')).waitFor();
    await this.getText(this.t('backup.restored')).waitFor({ state: 'hidden' });
  }

  async openList(name) {
    await this.phone.getByRole('button', { name: `${name},` }).click();
    await this.getControl('heading', name).waitFor();
  }

  async startSession(mode) {
    await this.pressButton(this.t('list.startPractice'));
    await this.selectRadio(this.t(`modes.${mode}.name`));
    await this.pressButton(this.t('modePicker.start'));
  }

  /** Waits for `expectedText`, saves a screenshot of the phone, and checks its labels and contrast. */
  async captureState(name, expectedText) {
    await this.getText(expectedText).waitFor();
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.getText(expectedText).scrollIntoViewIfNeeded();
    await this.page.locator('#root').screenshot({ path: `${test.info().project.name}/${name}.png` });
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .exclude('aside')
      .withRules(ACCESSIBILITY_RULES)
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `accessibility of ${name}`).toEqual([]);
  }
}
