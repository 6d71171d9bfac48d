// The ways into the one editor.
import {
  blankResit,
  listedIn,
  newAssessment,
  resitIn,
  type Located,
} from "@/gradebook";
import { newId } from "@/services/new-id";
import { openSheet } from "@/stores/sheet-store";
import { checkRoom } from "@/stores/toast-store";
import type { Holder, Profile } from "@/types/gradebook";
import { AfterOverall } from "./after-overall";
import { SittingEditor, type EditorOptions } from "./sitting-editor";

export function editSitting(located: Located, options?: EditorOptions): void {
  openSheet(<SittingEditor opened={located} {...options} />);
}

export function addAssessment(
  holder: Holder,
  profile: Profile,
  options?: EditorOptions,
): void {
  if (!checkRoom(holder.assessments, listedIn(holder))) return;
  openSheet(
    <AfterOverall holder={holder}>
      <SittingEditor
        focusesGrade
        opened={newAssessment(newId(), holder, profile)}
        {...options}
      />
    </AfterOverall>,
  );
}

/** Of a whole subject or unit. */
export function openResit(
  holder: Holder,
  forYear: boolean,
  profile: Profile,
  options?: EditorOptions,
): void {
  const blank = blankResit(newId(), holder, holder, profile);
  // Under "Real only" it may have an imagined one, out of sight.
  editSitting(
    resitIn(holder)[0] ?? {
      ...blank,
      sitting: { ...blank.sitting, forYear: forYear || undefined },
    },
    options,
  );
}
