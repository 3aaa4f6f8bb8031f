import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type ReactNode } from 'react'

import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'

interface RenderBoundaryProps {
  /** Shown unformatted if `children` throw. */
  text: string
  children: ReactNode
}

/** Confines a render error to one message. React offers error boundaries only as classes. */
export class RenderBoundary extends Component<RenderBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <>
        <Banner
          icon={TriangleAlert}
          text="This answer couldn't be formatted, so it is shown as plain text."
        />
        <AppText variant="answer" selectable>
          {this.props.text}
        </AppText>
      </>
    )
  }
}
