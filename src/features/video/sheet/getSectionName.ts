/** A section without a heading is named by its position. */
export function getSectionName(
  heading: string | null | undefined,
  sectionIndex: number,
): string {
  return heading ?? `Part ${sectionIndex + 1}`;
}
