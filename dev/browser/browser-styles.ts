const STYLES = `
  /* As on a phone, a multiline field grows with its text, and focus draws no ring. */
  textarea { field-sizing: content }
  input, textarea { outline: none }

  /* The browser's sheet draws its scrim inside its parent, which clips it. A shadow is not clipped. */
  [data-vaul-overlay] { opacity: 0 !important; animation: none !important }
  [data-vaul-drawer] {
    box-shadow: 0 0 0 200vmax rgb(0 0 0 / 40%) !important;
    margin: 0 auto;
    max-width: 640px;
    padding: 8px 0 0 !important;
  }
  [data-vaul-handle] { background: #a3a3a3 !important; flex: none; margin-bottom: 4px }
`

export function installBrowserStyles(): void {
  const style = document.createElement('style')
  style.textContent = STYLES
  document.head.append(style)
}
