import { readFile } from 'node:fs/promises';
import { createI18n } from '../../../locales/createI18n';

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** Drives the app as a user does: by the roles and names that a screen reader announces. */
export class AppDriver {
  /** Patterns of the console messages and outside requests that a test provokes on purpose. */
  allowedProblems = [];

  constructor(page, language) {
    this.page = page;
    this.t = createI18n(language).t;
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.getTab('Garage').waitFor({ timeout: 90_000 });
  }

  openSample() {
    return this.open('/?sample');
  }

  restart() {
    return this.open(this.page.url());
  }

  /** A string matches the whole text. Screens below the current one are ignored. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** The card or menu row whose text begins with `label`. */
  getRow(label) {
    return this.getButton(new RegExp(`^${escapeRegExp(label)}(\\s|$)`));
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  getTab(routeName) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${routeName}`) });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  tapRow(label) {
    return this.getRow(label).first().click();
  }

  /** Selects a chip, or an option in a sheet. */
  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  async fillFields(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) await this.getField(label).fill(text);
  }

  /** Keys of `textByField` are translation keys under `<namespace>.fields`. */
  async fillRecordFields(namespace, textByField) {
    for (const [field, text] of Object.entries(textByField)) {
      await this.getField(this.t(`${namespace}.fields.${field}`)).fill(text);
    }
  }

  tapSave() {
    return this.tapButton(this.t('common.save'));
  }

  goBack() {
    return this.tapButton(this.t('common.back'));
  }

  openTab(routeName) {
    return this.getTab(routeName).click();
  }

  /** From Bike detail. `routeName` is a key under `bike.sections`. */
  openSection(routeName) {
    return this.tapRow(this.t(`bike.sections.${routeName}`));
  }

  /** From the Garage to the new bike's detail screen. Keys of `textByField` are bike fields. */
  async addBike(textByField = { name: 'Commuter' }) {
    await this.tapButton(this.t('garage.addBike'));
    await this.fillRecordFields('bike', textByField);
    await this.tapSave();
    await this.getByRole('heading', textByField.name).waitFor();
  }

  /** From a tab. `setting` is 'language', 'currency' or 'unit'. */
  async changeSetting(setting, optionName) {
    await this.openTab('Settings');
    await this.tapRow(this.t(`settings.${setting}.label`));
    await this.selectOption(optionName);
  }

  /** Answers the picker that `openPicker` opens with paths or `{ name, mimeType, buffer }`. */
  async pickFiles(openPicker, files) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(files);
  }

  /** Resolves to the `{ fileName, path, content }` of the file that `startSharing` shares. */
  async captureSharedFile(startSharing) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startSharing()]);
    const path = await download.path();
    return { fileName: download.suggestedFilename(), path, content: await readFile(path) };
  }

  /** Waits until fonts, images and spinners are done and the layout has stopped moving. */
  async waitUntilSettled() {
    await this.page.evaluate(() => delete window.previousMarkup);
    await this.page.waitForFunction(
      (loadingLabel) => {
        const isShown = (element) => element.checkVisibility({ visibilityProperty: true });
        const spinners = [...document.querySelectorAll(`[aria-label="${loadingLabel}"]`)];
        const isOnScreen = (image) =>
          isShown(image) && image.getBoundingClientRect().top < window.innerHeight;
        const markup = document.body.innerHTML;
        const isUnchanged = markup === window.previousMarkup;
        window.previousMarkup = markup;
        return (
          isUnchanged &&
          document.fonts.status === 'loaded' &&
          !spinners.some(isShown) &&
          [...document.images].filter(isOnScreen).every((image) => image.complete)
        );
      },
      this.t('common.loading'),
      { polling: 300 },
    );
  }
}
