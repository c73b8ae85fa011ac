/** Returns the outline and fill that chips and choice cards share. */
export function getSelectionClasses(isSelected: boolean): string {
  return isSelected ? 'border border-link bg-coral-tint' : 'border border-border bg-surface';
}
