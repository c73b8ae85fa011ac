/** Returns the frame that text, search and date fields share. */
export function getInputFrameClasses(hasError: boolean): string {
  const borderClass = hasError ? 'border-red' : 'border-border';
  return `min-h-12 rounded-control border bg-surface ${borderClass}`;
}
