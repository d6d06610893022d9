import type { Span } from '@/core/types'

/** A store that has answered nothing for this long is treated as having failed. */
export const READ_TIMEOUT_MS = 20_000

/** What a call rejects with once nobody waits for its read. A reader must pass it on. */
export const READ_STOPPED = new Error('Nobody waits for this read any more')

/** How a reader keeps whoever waits for it informed, and learns that they have gone. */
export interface Reading {
  /** Makes one call to the store. Any answer is progress. */
  call: <Reply>(send: () => Promise<Reply>) => Promise<Reply>
  /** Time spent on `prompt` counts towards no timeout. */
  waitForUser: (prompt: Promise<void>) => Promise<void>
  /** Records that start in `span` had to be left out. */
  noteUnreadable: (span: Span) => void
}

export type Watch = Omit<Reading, 'noteUnreadable'>

export const UNWATCHED: Reading = { call: send => send(), waitForUser: prompt => prompt, noteUnreadable: () => {} }

/** Runs `read` until it settles, stalls or is aborted. After that its calls reject without reaching the store. */
export async function watchRead<Result>(read: (watch: Watch) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
  let stopped = signal?.aborted ?? false
  let prompts = 0
  let timer: ReturnType<typeof setTimeout> | undefined
  let fail: (error: Error) => void
  const failure = new Promise<never>((_, reject) => fail = reject)

  function restartClock(): void {
    clearTimeout(timer)
    if (!stopped && prompts === 0)
      timer = setTimeout(() => fail(new Error('The health store did not answer')), READ_TIMEOUT_MS)
  }

  function stop(): void {
    stopped = true
    restartClock()
    fail(READ_STOPPED)
  }

  function countPrompt(change: number): void {
    prompts += change
    restartClock()
  }

  signal?.addEventListener('abort', stop)
  restartClock()
  try {
    return await Promise.race([failure, read({
      call: send => stopped ? Promise.reject(READ_STOPPED) : send().finally(restartClock),
      waitForUser(prompt) {
        countPrompt(1)
        return prompt.finally(() => countPrompt(-1))
      },
    })])
  }
  finally {
    signal?.removeEventListener('abort', stop)
    stop()
  }
}
