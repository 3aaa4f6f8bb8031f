/** A4 in points. iOS takes the margin as a print option, and Android from the page's CSS. */
export const EXPORT_PAGE = { width: 595, height: 842, margin: 54 } as const
