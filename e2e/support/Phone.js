import { join } from "node:path";
import { expect } from "@playwright/test";
import { WEB_BUILD_DIRECTORY } from "./buildWebApp.js";

/** Browsers treat localhost as a secure context. No server listens: requests are fulfilled from disk. */
export const APP_ORIGIN = "http://localhost:19006";

const SHEET_ANIMATION_MS = 500;
const SIGNATURE_POINTS = Array.from({ length: 16 }, (value, index) => [
  0.12 + index * 0.04 + 0.05 * Math.cos(index * 1.9),
  0.42 + (0.3 - index * 0.014) * Math.sin(index * 1.9),
]);

/** One installation of the app, driven by what a user sees. */
export class Phone {
  /** Opens the app in `context`, a new browser context, against the API at `apiUrl`. */
  static async open(context, apiUrl) {
    await context.addInitScript((url) => (globalThis.stringlineApiUrl = url), apiUrl);
    // Served without the network, so that the app can restart offline as an installed one does.
    await context.route(`${APP_ORIGIN}/**`, (route) => {
      const path = route.request().isNavigationRequest()
        ? "index.html"
        : decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({ path: join(WEB_BUILD_DIRECTORY, path) });
    });
    const phone = new Phone(await context.newPage());
    await phone.page.goto(APP_ORIGIN);
    return phone;
  }

  constructor(page) {
    this.page = page;
    this.pageErrors = [];
    this.openDownloads = new Set();
    page.on(
      "request",
      (request) => request.url().includes("/media/") && this.openDownloads.add(request),
    );
    for (const eventName of ["requestfinished", "requestfailed"])
      page.on(eventName, (request) => this.openDownloads.delete(request));
    // An error that the error boundary or a toast absorbs reaches only the console.
    page.on(
      "console",
      (message) =>
        message.type() === "error" &&
        /^\w*Error\b/.test(message.text()) &&
        this.pageErrors.push(message.text()),
    );
    page.on("pageerror", (error) => this.pageErrors.push(error.stack));
  }

  /** A string `name` matches the whole accessible name. The last match is the one in an open sheet. */
  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Excludes the pages that the navigator keeps mounted underneath. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true })
      .first();
  }

  tap(name, role) {
    return this.getControl(name, role).click();
  }

  tapText(text) {
    return this.getText(text).click();
  }

  openTab(name) {
    return this.tap(name, "tab");
  }

  fill(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async waitForSheetToClose() {
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  /** Taps an option of the open sheet. */
  async tapOption(name) {
    await this.page.getByRole("dialog").last().getByRole("button", { name }).first().click();
  }

  /** Chooses an option of the select field or filter named `label`. */
  async choose(label, optionName) {
    await this.tap(new RegExp(`^${label}: `));
    await this.tapOption(optionName);
    await this.waitForSheetToClose();
  }

  /** `value` is "2027-03-15" or "09:15". */
  async pickDate(label, value) {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.getByLabel(/^Pick a /).fill(value);
    await this.tap("Done");
    await this.waitForSheetToClose();
  }

  /** Answers the camera or file picker that `openPicker` opens. `files` are `{ name, mimeType, buffer }`. */
  async provideFiles(openPicker, files) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent("filechooser"), openPicker()]);
    await fileChooser.setFiles(files);
  }

  /** Drags a finger through `points`, each `[x, y]` as fractions of the element named `label`. */
  async draw(label, points) {
    const element = this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    await element.hover();
    const { x, y, width, height } = await element.boundingBox();
    for (const [index, [fractionX, fractionY]] of points.entries()) {
      await this.page.mouse.move(x + fractionX * width, y + fractionY * height, { steps: 3 });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  drawSignature() {
    return this.draw("Signature pad", SIGNATURE_POINTS);
  }

  /** Returns `{ fileName, path }` of the file that `shareFile` opens or shares. */
  async receiveFile(shareFile) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: 60_000 }),
      shareFile(),
    ]);
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  expectNoText(text) {
    return expect(this.getText(text)).toBeHidden();
  }

  /** `client` is an ApiClient, or any `{ user: { email }, password }`. */
  async signIn({ user, password }) {
    await this.fill("Email", user.email);
    await this.fill("Password", password);
    await this.tap("Sign in");
    await expect(this.getControl("Create an account")).toBeHidden();
  }

  /** On a page with the tab header: waits until nothing is left to send. */
  waitUntilSynced() {
    return expect(this.getControl(/^(Synced|Trial: )/)).toBeVisible();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  restart() {
    return this.page.goto(APP_ORIGIN);
  }

  /** Saves screenshots/<width>/<name>.png once its photos have downloaded. */
  async capture(name) {
    do await this.page.waitForTimeout(SHEET_ANIMATION_MS);
    while (this.openDownloads.size > 0);
    await this.page.screenshot({
      path: join(
        import.meta.dirname,
        `../../screenshots/${this.page.viewportSize().width}/${name}.png`,
      ),
    });
  }
}
