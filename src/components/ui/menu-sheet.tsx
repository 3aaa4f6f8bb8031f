import type { ReactElement } from 'react'

import { ListRow, type ListRowProps } from './list-row'
import { RowGroup } from './row-group'
import { Sheet, useCloseSheet } from './sheet'

interface MenuSheetProps {
  title: string
  /** An item's `onPress` runs after the sheet has closed. */
  items: ListRowProps[]
  onClose(): void
}

function MenuItem({ onPress, ...props }: ListRowProps): ReactElement {
  const closeSheet = useCloseSheet()
  return <ListRow {...props} onPress={() => closeSheet(onPress)} />
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <MenuItem key={item.label} {...item} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
