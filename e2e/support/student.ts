import { expect, type Locator, type Page } from "@playwright/test";
import type { Scale } from "@/engine";
import { translatorFor } from "@/i18n";
import { DOUBLE_TAP_MS } from "@/stores/tap-store";
import { seed } from "../../scripts/browser/built-app";
import { tap } from "../../scripts/browser/tap";

/** Matches `text` wherever it is, with or without the invisible isolates around names and figures. */
export function containing(text: string): RegExp {
  const pieces = [...text.replace(/[\u2066-\u2069]/g, "")].map((character) =>
    /\s/.test(character)
      ? "\\s"
      : character.replace(/[.*+?^${}()|[\]\\]/, "\\$&"),
  );
  return new RegExp(["", ...pieces, ""].join("[\u2066-\u2069]*"));
}

export const exactly = (text: string) =>
  new RegExp(`^${containing(text).source}$`);

/** All of a text. A figure may leave out the small "/ 20" after it. */
export const reading = (text: string) =>
  new RegExp(`^${containing(text).source}(\\s/\\s\\S+)?$`);

/** Uses the app as a student would: by what its controls are, and what they are called. */
export class Student {
  language = "en";
  /** Where lower is better, some controls have other names. */
  scale?: Scale;

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  t = (key, params?, variants?) =>
    translatorFor(this.language, this.scale).t(key, params, variants);

  /** A status, in the form that agrees with its level. */
  status = (word, level) => this.t(`status.${word}`, {}, [level]);

  /** In place of `click`, which is quick enough to pass for a double tap. */
  tap = tap;

  /** Both touches go to where the control was at first. */
  async doubleTap(control: Locator) {
    await control.click({ trial: true });
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
    await control.dblclick({ delay: 50 });
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
  }

  async launch(profiles?, language = "en") {
    this.language = language;
    if (profiles) await seed(this.page, profiles, language);
    await this.page.goto(this.url);
  }

  /** Leaves out what an open sheet or dialog covers. */
  inFront(target: Locator) {
    return target.and(
      this.page.locator("[aria-modal] *, body:not(:has([aria-modal])) *"),
    );
  }

  button(name: string) {
    return this.inFront(this.page.getByRole("button", { name: exactly(name) }));
  }

  field(key: string, params?) {
    return this.page.getByRole("textbox", {
      name: exactly(this.t(key, params)),
    });
  }

  text(text: string | RegExp) {
    return this.page
      .getByText(typeof text === "string" ? exactly(text) : text)
      .filter({ visible: true });
  }

  /** The ladder's rung for a level, such as "semester", with or without "so far". */
  rung(level: string) {
    const name = this.t(`level.${level}`);
    const soFar = this.t("ladder.soFar", { level: name });
    return this.rungs.filter({
      has: this.page
        .getByText(exactly(name))
        .or(this.page.getByText(exactly(soFar))),
    });
  }

  get ladder() {
    return this.page.getByRole("group", { name: this.t("ladder.label") });
  }

  get rungs() {
    return this.ladder.getByRole("button");
  }

  get slider() {
    return this.page.getByRole("slider", { name: this.t("slider.label") });
  }

  /** Exam Mode's button, which also carries the exam's result. It bears the diploma's name, if there is one. */
  openExam(diploma?: string) {
    return this.open(diploma ?? this.t("exam.title"));
  }

  /** The button that shows this name. */
  row(name: string) {
    return this.page.getByRole("button").filter({
      has: this.page.getByText(exactly(name)),
    });
  }

  get card() {
    return this.page.getByRole("region");
  }

  get sheet() {
    return this.page.getByRole("dialog");
  }

  async expectCard(...texts: string[]) {
    for (const text of texts) {
      await expect(this.card.getByText(reading(text))).toBeVisible();
    }
  }

  press(key: string, params?) {
    return tap(this.button(this.t(key, params)));
  }

  choose(name: string) {
    return tap(this.page.getByRole("radio", { name: containing(name) }));
  }

  flip(key: string, params?) {
    return tap(
      this.page.getByRole("switch", { name: containing(this.t(key, params)) }),
    );
  }

  tab(name: string) {
    return tap(this.page.getByRole("tab", { name: this.t(`tab.${name}`) }));
  }

  async open(...names: string[]) {
    for (const name of names) await tap(this.row(name));
  }

  async fill(values: Record<string, string>) {
    for (const [key, value] of Object.entries(values)) {
      await this.field(key).fill(value);
    }
  }

  async saveSheet(values: Record<string, string> = {}) {
    await expect(this.sheet).toBeVisible();
    await this.fill(values);
    await this.press("action.save");
    await expect(this.sheet).toBeHidden();
  }

  /** Leaves the sheet open on an untouched form. */
  async saveAndAdd(values: Record<string, string>) {
    await this.fill(values);
    await this.press("action.saveAndAdd");
    await expect(this.button(this.t("action.done"))).toBeVisible();
  }

  async add(noun: string, values: Record<string, string> = {}) {
    await this.press(`add.${noun}`);
    await this.saveSheet(values);
  }

  /** The quiet row of a period that the year still lacks. */
  get periodToAdd() {
    return this.row(this.t("list.notAdded")).first();
  }

  /** Opens the form of the period, unit or subject of this row, from its own screen. */
  async edit(name: string) {
    await this.open(name);
    await this.press("action.edit", { name });
  }

  async saveRules() {
    await this.press("action.save");
    await expect(this.text(this.t("toast.rulesSaved"))).toBeVisible();
  }

  async start(type: "university" | "secondary") {
    await this.choose(this.t(`profile.${type}`));
    await this.press("welcome.start");
  }

  /** From an empty university year to its first unit. */
  async enterUnit() {
    await this.add("semester", { "field.name": "S1" });
    await this.open("S1");
    await this.add("unit", { "field.name": "Sciences" });
    await this.open("Sciences");
  }

  /** From an empty university year to a subject with no assessment. */
  async enterSubject() {
    await this.enterUnit();
    await this.add("unitSubject", { "field.name": "Maths" });
    await this.open("Maths");
  }

  async addGradedSubject(name: string, coefficient: string, grade: string) {
    await this.add("unitSubject", {
      "field.name": name,
      "field.weight.subject": coefficient,
    });
    await this.open(name);
    await this.add("assessment", { "field.realGrade": grade });
    await this.press("action.back");
  }

  /** A finger's swipe, sent as touch events. It starts mid-row, unless given a distance from the edge. */
  async swipe(
    target: Locator,
    towards: "left" | "right",
    { fromEdge = 0, end = "touchEnd" } = {},
  ) {
    await target.scrollIntoViewIfNeeded();
    const box = (await target.boundingBox())!;
    const y = box.y + box.height / 2;
    const sign = towards === "left" ? -1 : 1;
    const from =
      box.x + box.width / 2 - sign * (fromEdge ? box.width / 2 - fromEdge : 90);
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    await touch("touchStart", [{ x: from, y }]);
    for (let step = 1; step <= 10; step++) {
      await touch("touchMove", [{ x: from + sign * step * 18, y }]);
    }
    await touch(end, []);
  }

  /** Makes the browser's storage refuse writes, under the app's own storage code. */
  failWrites(shouldFail: boolean) {
    return this.page.evaluate((fail) => {
      const { prototype } = Storage;
      window.working ??= {
        setItem: prototype.setItem,
        removeItem: prototype.removeItem,
      };
      const refuse = () => {
        throw new Error("The disk is full");
      };
      Object.assign(
        prototype,
        fail ? { setItem: refuse, removeItem: refuse } : window.working,
      );
    }, shouldFail);
  }

  stored() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }
}
