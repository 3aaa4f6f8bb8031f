import 'mathjax-full/js/input/tex/ams/AmsConfiguration'
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration'
import 'mathjax-full/js/input/tex/braket/BraketConfiguration'
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration'
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration'
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration'

import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element'
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor'
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html'
import { TeX } from 'mathjax-full/js/input/tex'
import { mathjax } from 'mathjax-full/js/mathjax'
import { SVG } from 'mathjax-full/js/output/svg'

import { flattenSvg } from './flatten-svg'
import { type Formula, UNITS_PER_EM } from './formula'

const MAX_TEX_LENGTH = 4000
const MAX_FORMULA_SIZE = 200 * UNITS_PER_EM

const adaptor = liteAdaptor()
RegisterHTMLHandler(adaptor)

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    // None of these can load code, link to a URL or define a macro for later formulas.
    packages: ['base', 'ams', 'boldsymbol', 'braket', 'cancel', 'configmacros', 'textmacros'],
    macros: {
      bm: ['\\boldsymbol{#1}', 1],
      // A formula takes the colour of the text around it.
      color: ['', 1],
      textcolor: ['#2', 2],
      label: ['', 1],
      // AMS tags stretch the SVG to the width of a page.
      tag: ['\\qquad\\text{(#1)}', 1],
    },
    formatError: (_jax: unknown, error: Error) => {
      throw error
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
})

/** Returns null if `tex` is invalid or too large; the caller then shows the source. */
export function typesetFormula(tex: string, isDisplay: boolean): Formula | null {
  if (tex.length > MAX_TEX_LENGTH || tex.includes('\\DeclareMathOperator')) return null
  try {
    const container: LiteElement = mathDocument.convert(tex, { display: isDisplay })
    const [svg] = adaptor.tags(container, 'svg')
    const formula = svg ? flattenSvg(adaptor, svg) : null
    return formula && Math.max(formula.width, formula.height) <= MAX_FORMULA_SIZE ? formula : null
  } catch {
    return null
  }
}
