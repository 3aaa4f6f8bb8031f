import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import type { Draft, DraftTarget } from '@/domain/conversation'
import { saveDraft, selectDraft } from '@/services/drafts'

import { useServices } from './use-services'

const SAVE_INTERVAL_MS = 500

export function useDraft(target: DraftTarget): Draft {
  return useStore(
    useServices().drafts,
    useShallow((drafts) => selectDraft(drafts, target)),
  )
}

/** Stores the draft soon after each edit, and at once on unmount or in the background. */
export function useDraftAutosave(conversationId: string): void {
  const services = useServices()
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    function flushEdits(): void {
      if (timer === undefined) return
      clearTimeout(timer)
      timer = undefined
      void saveDraft(services, conversationId)
    }
    const unsubscribeFromDrafts = services.drafts.subscribe(() => {
      timer ??= setTimeout(flushEdits, SAVE_INTERVAL_MS)
    })
    const unsubscribeFromDevice = services.device.subscribe(flushEdits)
    return () => {
      unsubscribeFromDrafts()
      unsubscribeFromDevice()
      flushEdits()
    }
  }, [services, conversationId])
}
