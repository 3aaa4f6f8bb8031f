import { Children, Fragment, type ReactElement, type ReactNode } from 'react'

import { Card } from './card'
import { Separator } from './separator'

/** A card whose children are divided by separators. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
