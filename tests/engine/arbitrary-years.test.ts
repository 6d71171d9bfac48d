import * as fc from "fast-check";
import { ruleMisfit } from "@/gradebook";
import { parseProfile } from "@/services/profile-schema";
import { anyYearEitherWay } from "../support/arbitrary-years";

test("every generated year is one that the forms and the storage take as it is", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      expect(parseProfile(profile)).toEqual(profile);
      expect(ruleMisfit(profile)).toBeFalsy();
    }),
  );
});
