import { describeError } from '@/domain/error-description'

import type { Services } from './services'

export function showNotice(services: Services, text: string): void {
  services.notice.setState({ text }, true)
}

export function dismissNotice(services: Services): void {
  services.notice.setState(null, true)
}

export function reportError(services: Services, error: unknown): void {
  showNotice(services, describeError(error))
}
