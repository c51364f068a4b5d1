/** Formats a focal length as "35mm", and null as "". */
export function formatFocalLength(focalLengthMm: number | null): string {
  return focalLengthMm === null ? "" : `${focalLengthMm}mm`;
}
