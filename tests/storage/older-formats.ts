/** Every value that is set in a profile of format 1 to 3, where the present format keeps it. */
export function typedIn(profile) {
  return JSON.parse(JSON.stringify(profile), (key, value) => {
    if (key === "papers" || key === "continuous") return { assessments: value };
    if (!value?.overall) return value ?? undefined;
    const { overall, ...holder } = value;
    return { ...holder, assessments: [{ ...overall, name: "" }] };
  });
}
