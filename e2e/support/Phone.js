// One user's device. It finds controls as a person or a screen reader would: by role and name.
import { waitForStorage } from './storageWork.js';

const TAPPABLE = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
const IN_FRONT = ':not([inert] *)';

export class Phone {
  /** Counts taps, for flows that promise a limit. */
  taps = 0;
  crashes = [];

  constructor(page, server) {
    Object.assign(this, { page, server });
    page.on('pageerror', error => this.crashes.push(error.stack));
  }

  async open(path) {
    await waitForStorage(this.page);
    return this.page.goto(`${this.server.url}/app/${path}`);
  }

  /** Changes the address without loading it. */
  async setAddress(path) {
    await this.page.waitForURL(/\/app\/./);
    await this.page.evaluate(to => history.replaceState(null, '', to), `/app/${path}`);
  }

  async restart() {
    await waitForStorage(this.page);
    return this.page.reload();
  }

  /**
   * The browser's own Back. Resolves with whether the page was allowed to refuse it. Playwright's
   * `goBack` would wait for ever if it does, and its `evaluate` counts as a touch of the page.
   */
  async pressBack() {
    const devTools = await this.page.context().newCDPSession(this.page);
    const run = expression => devTools.send('Runtime.evaluate', { expression, awaitPromise: true });
    await run(`void (window.nextMove = new Promise(resolve =>
      navigation.addEventListener('navigate', event => resolve(event.cancelable), { once: true })))`);
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    return (await run('nextMove')).result.value;
  }

  get dialogs() {
    return this.page.getByRole('alertdialog').or(this.page.getByRole('dialog'));
  }

  /** The sheet or confirmation on top, or else the page. */
  async front() {
    return (await this.dialogs.count()) > 0 ? this.dialogs.last() : this.page;
  }

  /** A string matches the whole name, a RegExp any part. */
  control(name, within = this.page) {
    return TAPPABLE.map(role => within.getByRole(role, { name, exact: true })).reduce((any, next) =>
      any.or(next),
    );
  }

  /** Waits until the app would no longer take a tap for the second of a pair. */
  async pause() {
    // A click would wait too, but tries again only twice a second.
    await this.page.waitForFunction(() => !document.querySelector('[data-testid="tap-shield"]'));
  }

  /** A control, once it is ready for a new tap. */
  async #ready(name, within) {
    await this.pause();
    return this.control(name, within ?? (await this.front()))
      .and(this.page.locator(IN_FRONT))
      .first()
      .and(this.page.locator(':not([aria-busy="true"])'));
  }

  async tap(name, within) {
    this.taps += 1;
    await (await this.#ready(name, within)).click();
  }

  async doubleTap(name, within) {
    await (await this.#ready(name, within)).dblclick();
  }

  /** Taps a button of the confirmation that is about to appear. */
  confirm(name) {
    return this.tap(name, this.page.getByRole('alertdialog'));
  }

  field(name, within = this.page) {
    return within
      .getByRole('textbox', { name, exact: true })
      .or(within.getByRole('searchbox', { name, exact: true }))
      .last();
  }

  fill(name, text, within) {
    return this.field(name, within).and(this.page.locator(IN_FRONT)).fill(text);
  }

  /** A string matches a whole text, a RegExp any part. Screens underneath do not count. */
  text(text, within = this.page) {
    return within
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async sees(...texts) {
    for (const text of texts) await this.text(text).first().waitFor();
  }

  seesNo(text) {
    return this.text(text).first().waitFor({ state: 'hidden' });
  }

  /** Waits until the screen has drawn its data. */
  async settle() {
    await this.page.getByRole('heading').first().waitFor();
    await this.page
      .getByRole('progressbar', { name: /^(Loading|加载中)$/ })
      .first()
      .waitFor({ state: 'hidden' });
    await this.page.evaluate(() => document.fonts.ready);
  }

  async shoot(path) {
    await this.settle();
    await this.page.mouse.move(0, 0);
    // Lets ripples and pictures finish.
    await this.page.waitForTimeout(500);
    return this.page.screenshot({ path });
  }

  /** Taps the control that opens the file chooser, and picks [{name, mimeType, buffer}]. */
  async chooseFiles(name, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  async signIn(email) {
    await this.fill(/^(E-mail|邮箱)$/, email);
    await this.tap(/^(Send code|获取验证码)$/);
    const code = this.field(/^(Six-digit code|六位验证码)$/);
    await code.waitFor();
    await code.fill(this.server.codeFor(email));
    await this.tap(/^(Sign in|登录)$/);
  }
}
