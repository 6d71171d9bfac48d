import * as v from "valibot";

const fields = v.looseObject({});
const list = v.array(v.unknown());

function nodeToVersion2(data: unknown): unknown {
  const node = v.parse(fields, data);
  if (node.kind === "subject") {
    const assessments = v.parse(v.array(fields), node.assessments);
    return {
      ...node,
      assessments: assessments.map((item) => ({ ...item, minimum: null })),
    };
  }
  return {
    ...node,
    ...(node.kind === "unit" && { coefficient: null }),
    children: v.parse(list, node.children).map(nodeToVersion2),
  };
}

export function profileToVersion2(data: unknown): unknown {
  const year = v.parse(fields, nodeToVersion2(data));
  return {
    ...year,
    continuous: [],
    rules: {
      ...v.parse(fields, year.rules),
      target: null,
      finalFloor: null,
      lowerIsBetter: false,
      bands: "twenty",
      usualPeriods: year.type === "secondary" ? 3 : 2,
      weighByUnits: false,
      sharesByCoefficient: false,
    },
  };
}

export function settingsToVersion2(data: unknown): unknown {
  return { ...v.parse(fields, data), reportedUnread: [] };
}
