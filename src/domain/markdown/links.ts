export function isOpenableUrl(href: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(href)
}
