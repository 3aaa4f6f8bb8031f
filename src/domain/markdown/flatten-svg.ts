import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element'
import type { LiteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor'

import type { Formula } from './formula'

/** Maps one coordinate of an element to the root's: scaled, offset, then clamped. */
interface Axis {
  scale: number
  offset: number
  min: number
  max: number
}

interface Frame {
  x: Axis
  y: Axis
}

const IDENTITY_AXIS: Axis = { scale: 1, offset: 0, min: -Infinity, max: Infinity }

function parseNumbers(text: string): number[] {
  return text.match(/-?\d*\.?\d+/g)?.map(Number) ?? []
}

function projectCoordinate({ scale, offset, min, max }: Axis, value: number): number {
  return Math.round(Math.min(max, Math.max(min, value * scale + offset)))
}

function translateAxis(axis: Axis, distance: number): Axis {
  return { ...axis, offset: axis.offset + distance * axis.scale }
}

/** MathJax positions glyphs with `translate` and `scale` only. */
function applyTransform(frame: Frame, transform: string): Frame {
  let { x, y } = frame
  for (const [, name, values = ''] of transform.matchAll(/(translate|scale)\(([^)]*)\)/g)) {
    const [first = 0, second] = parseNumbers(values)
    if (name === 'translate') {
      x = translateAxis(x, first)
      y = translateAxis(y, second ?? 0)
    } else {
      x = { ...x, scale: x.scale * first }
      y = { ...y, scale: y.scale * (second ?? first) }
    }
  }
  return { x, y }
}

/** A nested viewport crops the straight part of a stretched glyph, for which clamping is exact. */
function enterViewport(axis: Axis, start: number, length: number, viewBoxStart: number): Axis {
  const edges = [projectCoordinate(axis, start), projectCoordinate(axis, start + length)]
  const inner = translateAxis(axis, start - viewBoxStart)
  return { ...inner, min: Math.min(...edges), max: Math.max(...edges) }
}

/** `path` has absolute commands only, as MathJax's fonts do. */
function projectPath(path: string, frame: Frame): string {
  return path.replace(/([A-Z])([^A-Z]+)/g, (_match, command: string, values: string) => {
    const projectedValues = parseNumbers(values).map((value, index) =>
      projectCoordinate(command === 'V' || index % 2 === 1 ? frame.y : frame.x, value),
    )
    return command + projectedValues.join(' ')
  })
}

function appendElement(
  formula: Formula,
  adaptor: LiteAdaptor,
  element: LiteElement,
  parentFrame: Frame,
): void {
  const readText = (name: string): string => String(adaptor.getAttribute(element, name) ?? '')
  const readNumber = (name: string): number => parseFloat(readText(name)) || 0
  let frame = applyTransform(parentFrame, readText('transform'))

  if (element.kind === 'path') {
    formula.fillPath += projectPath(readText('d'), frame)
  } else if (element.kind === 'rect') {
    const [x, y] = [readNumber('x'), readNumber('y')]
    const outline = `M${x} ${y}V${y + readNumber('height')}H${x + readNumber('width')}V${y}Z`
    const isFrame = readText('fill') === 'none' || readText('data-frame') !== ''
    if (isFrame) formula.strokePath += projectPath(outline, frame)
    else if (readText('data-bgcolor') === '') formula.fillPath += projectPath(outline, frame)
  } else if (element.kind === 'line') {
    const line = `M${readNumber('x1')} ${readNumber('y1')}L${readNumber('x2')} ${readNumber('y2')}`
    formula.strokePath += projectPath(line, frame)
  } else if (element.kind === 'text') {
    formula.labels.push({
      text: adaptor.textContent(element),
      x: projectCoordinate(frame.x, 0),
      y: projectCoordinate(frame.y, 0),
      fontSize: readNumber('font-size') * frame.x.scale,
    })
  } else if (element.kind === 'svg') {
    const [viewBoxX = 0, viewBoxY = 0] = parseNumbers(readText('viewBox'))
    frame = {
      x: enterViewport(frame.x, readNumber('x'), readNumber('width'), viewBoxX),
      y: enterViewport(frame.y, readNumber('y'), readNumber('height'), viewBoxY),
    }
  }
  appendChildElements(formula, adaptor, element, frame)
}

function appendChildElements(
  formula: Formula,
  adaptor: LiteAdaptor,
  element: LiteElement,
  frame: Frame,
): void {
  for (const child of element.children) {
    if ('children' in child) appendElement(formula, adaptor, child, frame)
  }
}

/** Returns null if `svg` has no fixed size. */
export function flattenSvg(adaptor: LiteAdaptor, svg: LiteElement): Formula | null {
  const viewBox = String(adaptor.getAttribute(svg, 'viewBox') ?? '')
  const [, top = 0, width = 0, height = 0] = parseNumbers(viewBox)
  if (width <= 0 || height <= 0) return null

  const depth = top + height
  const formula = { viewBox, width, height, depth, fillPath: '', strokePath: '', labels: [] }
  appendChildElements(formula, adaptor, svg, { x: IDENTITY_AXIS, y: IDENTITY_AXIS })
  return formula
}
