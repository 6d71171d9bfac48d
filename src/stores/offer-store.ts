// Undo for one tap that replaces typed values. The change is saved at once, and the profile before it is kept.
import { create } from "zustand";
import { OFFER_MS } from "@/constants/defaults";
import { activeProfile, inProfile, type ProfileEdit } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import { timeToUndo } from "./screen-reader-store";
import { commit } from "./commit";
import { useSnapshotStore, type CommitResult } from "./snapshot-store";
import { useUndoStore } from "./undo-store";

export type Done =
  | "scale"
  | "diploma"
  | "examEmptied"
  | "imagined"
  | "allImagined"
  | "overall"
  | "weights"
  | "groups"
  | "term";

export interface Offer {
  done: Done;
  before: Profile;
  after: Profile;
}

const useOfferStore = create<{ offer: Offer | null }>(() => ({ offer: null }));

/** An offer stands only while its result is the profile in view, so it lapses at the next edit. */
export function useStandingOffer(): Offer | null {
  const offer = useOfferStore((state) => state.offer);
  return useSnapshotStore(({ saved }) =>
    offer?.after === activeProfile(saved) ? offer : null,
  );
}

let timer: ReturnType<typeof setTimeout> | undefined;

export function withdrawOffer(): void {
  clearTimeout(timer);
  useOfferStore.setState({ offer: null });
}

// A deletion is the next edit too, though it is written late.
useUndoStore.subscribe(({ undoable }, before) => {
  if (undoable.length > before.undoable.length) withdrawOffer();
});

export function commitWithOffer(
  id: string,
  edit: ProfileEdit,
  done: Done,
  onSaved?: () => void,
): Promise<CommitResult> {
  let offer: Offer | undefined;
  const remembering: ProfileEdit = (before) => {
    offer = { done, before, after: edit(before) };
    return offer.after;
  };
  return commit(inProfile(id, remembering), () => {
    if (offer && offer.after !== offer.before) {
      clearTimeout(timer);
      timer = setTimeout(withdrawOffer, timeToUndo(OFFER_MS));
      useOfferStore.setState({ offer });
    }
    onSaved?.();
  });
}

export function takeOffer({ before, after }: Offer): Promise<CommitResult> {
  return commit(
    inProfile(after.id, (saved) => (saved === after ? before : saved)),
  );
}
