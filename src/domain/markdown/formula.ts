/** MathJax's coordinates are thousandths of an em, with y downwards and the baseline at 0. */
export const UNITS_PER_EM = 1000

/** A character that the math font lacks, drawn in the system font. */
export interface FormulaLabel {
  text: string
  x: number
  y: number
  fontSize: number
}

/** A typeset formula, reduced to two SVG paths so that it needs few native views. */
export interface Formula {
  viewBox: string
  width: number
  height: number
  /** The part of `height` below the baseline. */
  depth: number
  fillPath: string
  strokePath: string
  labels: FormulaLabel[]
}

export const FORMULA_STROKE_WIDTH = 50
