export function extractText(markup: string) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}
