import { createContext } from 'react'

/** False inside a column that is scrolled out of view, whose text then updates once a second. */
export const InViewContext = createContext(true)
