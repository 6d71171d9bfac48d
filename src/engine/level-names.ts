// What each level is called on screen.
import { SYSTEMS, type System } from "@/constants/systems";
import type {
  Branch,
  BranchLevel,
  Level,
  Parent,
  Profile,
} from "@/types/gradebook";
import type { Owner } from "./conditions";

/** The one that the student chose, though they may have typed another scale since. */
export function systemOf({ type, system }: Profile): System {
  return SYSTEMS[type].find(({ id }) => id === system) ?? SYSTEMS[type][0];
}

/** For a new one. Where the system has each pass alone, a unit is a course. */
export function branchLevel(
  kind: Branch["kind"],
  profile: Profile,
): BranchLevel {
  const isUniversity = profile.type === "university";
  if (kind === "period") return isUniversity ? "semester" : "term";
  if (kind === "subject") return isUniversity ? "unitSubject" : "subject";
  return systemOf(profile).rules.compensateUnits ? "unit" : "course";
}

export function levelOf(branch: Branch, profile: Profile): BranchLevel;
export function levelOf(owner: Owner, profile: Profile): Level;
export function levelOf(owner: Owner, profile: Profile): Level {
  if (!("id" in owner)) return owner.kind;
  if (owner.kind === "year")
    return profile.type === "university" ? "universityYear" : "schoolYear";
  return owner.kind === "unit" && owner.children.length > 0
    ? "unit"
    : branchLevel(owner.kind, profile);
}

export function childKind({ kind }: Parent, { type }: Profile): Branch["kind"] {
  if (kind === "year") return "period";
  return kind === "period" && type === "university" ? "unit" : "subject";
}

export function childLevel(parent: Parent, profile: Profile): BranchLevel {
  return branchLevel(childKind(parent, profile), profile);
}
