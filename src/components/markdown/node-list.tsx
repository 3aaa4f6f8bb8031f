import { type ComponentType, memo, type PropsWithChildren, type ReactNode } from 'react'

const CHUNK_SIZE = 8
export const GROUP_SIZE = 64

interface NodeListProps<Node> {
  nodes: Node[]
  /** Must keep its identity between updates. */
  renderNode: (node: Node, index: number, hasCursor: boolean) => ReactNode
  /** Whether the stream ends in the last node. */
  hasCursor: boolean
  /** Wraps every `GROUP_SIZE` nodes. */
  Group?: ComponentType<PropsWithChildren>
}

interface NodeRangeProps<Node> extends NodeListProps<Node> {
  start: number
  end: number
  /** How many nodes each child of the range renders. */
  step: number
}

function renderRange<Node>(props: NodeRangeProps<Node>): ReactNode[] {
  const { nodes, renderNode, hasCursor, Group, start, end, step } = props
  const children: ReactNode[] = []
  for (let index = start; index < end; index += step) {
    const childEnd = Math.min(index + step, end)
    const childHasCursor = hasCursor && childEnd === end
    const node = nodes[index]
    if (step === 1) {
      if (node !== undefined) children.push(renderNode(node, index, childHasCursor))
      continue
    }
    children.push(
      <MemoizedNodeRange
        key={index}
        nodes={nodes}
        renderNode={renderNode}
        hasCursor={childHasCursor}
        Group={step === GROUP_SIZE ? Group : undefined}
        start={index}
        end={childEnd}
        step={step / CHUNK_SIZE}
      />,
    )
  }
  return children
}

function NodeRange<Node>(props: NodeRangeProps<Node>): ReactNode {
  return props.Group ? <props.Group>{renderRange(props)}</props.Group> : renderRange(props)
}

/** The parser keeps a node's identity only if it keeps that of every node before it. */
function isSameRange<Node>(previous: NodeRangeProps<Node>, next: NodeRangeProps<Node>): boolean {
  return (
    previous.nodes[previous.end - 1] === next.nodes[next.end - 1] &&
    previous.hasCursor === next.hasCursor &&
    previous.renderNode === next.renderNode
  )
}

const MemoizedNodeRange = memo(NodeRange, isSameRange) as typeof NodeRange

/** Renders a growing array as memoized ranges, so that an update visits only the last range. */
export function renderNodeList<Node>(props: NodeListProps<Node>): ReactNode {
  const { nodes, renderNode, hasCursor, Group } = props
  return renderRange({
    nodes,
    renderNode,
    hasCursor,
    Group,
    start: 0,
    end: nodes.length,
    step: GROUP_SIZE,
  })
}
