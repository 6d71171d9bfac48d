// What a student reads around a result.
import { expect } from "@playwright/test";
import { expectIn } from "./newcomer";
import { containing, type Student } from "./student";

/** Opens the card's "Why?", finds these rows, and closes it. */
export async function expectWhy(student: Student, ...rows: string[]) {
  await student.press("action.why");
  await expectIn(student.sheet, ...rows);
  await student.press("action.close");
}

/** A toast that holds each of these lines. */
export async function expectToast({ page }: Student, ...lines: string[]) {
  for (const line of lines) {
    await expect(
      page.getByRole("status").filter({ hasText: containing(line) }),
    ).toBeVisible();
  }
}

/** From the Year screen. */
export async function switchTo(student: Student, profile: string) {
  await student.press("profile.switch");
  await student.choose(profile);
  await expect(student.sheet).toBeHidden();
}
