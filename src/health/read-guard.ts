/** A store that has answered nothing for this long is treated as having failed. */
export const READ_TIMEOUT_MS = 20_000

const STOPPED = 'Nobody waits for this read any more'

/** Gives one read its timeout, and stops it when nobody waits for it any more. */
export interface ReadGuard {
  /** Makes one call to the store. Each answer restarts the timeout. */
  call: <Reply>(send: () => Promise<Reply>) => Promise<Reply>
  /** The timeout does not run until `prompt` has settled. */
  waitForUser: (prompt: Promise<void>) => Promise<void>
}

export const NO_GUARD: ReadGuard = { call: send => send(), waitForUser: prompt => prompt }

/** Runs `read` until it settles, times out or is aborted. After that, no call is sent and no reply is passed on. */
export function guardRead<Result>(read: (guard: ReadGuard) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
  let stopped = signal?.aborted
  let prompts = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  return new Promise((resolve, reject) => {
    function stop(reason = STOPPED): void {
      stopped = true
      clearTimeout(timer)
      reject(new Error(reason))
    }

    function restartTimeout(): void {
      clearTimeout(timer)
      if (!stopped && prompts === 0)
        timer = setTimeout(stop, READ_TIMEOUT_MS, 'The health store did not answer')
    }

    function countPrompt(change: number): void {
      prompts += change
      restartTimeout()
    }

    function throwIfStopped(): void {
      if (stopped)
        throw new Error(STOPPED)
    }

    const guard: ReadGuard = {
      async call(send) {
        throwIfStopped()
        const reply = await send().finally(restartTimeout)
        throwIfStopped()
        return reply
      },
      waitForUser(prompt) {
        countPrompt(1)
        return prompt.finally(() => countPrompt(-1))
      },
    }
    signal?.addEventListener('abort', () => stop())
    restartTimeout()
    read(guard).then(resolve, reject).finally(stop)
  })
}
