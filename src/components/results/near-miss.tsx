import { justUnder, type Verdict } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { RemarkLines } from "./remark-lines";

/** For a row whose figure shows as the pass mark that it misses. */
export function NearMiss({ verdict }: { verdict: Verdict }) {
  const { scale } = useTranslator();
  return <RemarkLines remarks={justUnder(verdict.pass.members[0], scale)} />;
}
