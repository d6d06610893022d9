/**
 * Runs in the page. Lists the visible text under `root` that is cut off, leaves its frame, or lies on other text or a bar.
 * A frame is the nearest ancestor that matches `frames`, or else `root`.
 */
export function findTextFaults(root, { frames, smallest = 0, mayShorten = false, scrolls = false }) {
  const faults = []
  const boxes = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  const isCut = element => element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight * 1.1 + 1
  const crosses = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5

  const outer = { ...root.getBoundingClientRect().toJSON(), ...scrolls && { top: -Infinity, bottom: Infinity } }

  // A space may hang past the end of its line, so only words are measured.
  function wordBoxes(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap((word) => {
      const range = document.createRange()
      range.setStart(node, word.index)
      range.setEnd(node, word.index + word[0].length)
      return [...range.getClientRects()]
    })
  }

  function inspect(node) {
    const element = node.parentElement
    const text = node.data
    const style = getComputedStyle(element)
    if (Number.parseFloat(style.fontSize) < smallest)
      faults.push(`too small: ${text}`)
    if (style.overflowX !== 'visible' && isCut(element))
      return mayShorten && style.webkitLineClamp !== 'none' ? undefined : faults.push(`cut off: ${text}`)

    const frame = element.closest(frames)?.getBoundingClientRect() ?? outer
    const earlier = [...boxes]
    for (const { left, right, top, bottom, height } of wordBoxes(node)) {
      // A line's box is taller than its letters.
      const box = { text, left, right, top: top + height * 0.15, bottom: bottom - height * 0.1 }
      if (Math.max(frame.left - left, right - frame.right, frame.top - box.top, box.bottom - frame.bottom) > 1)
        faults.push(`out of its frame: ${text}`)
      faults.push(...earlier.filter(other => crosses(box, other)).map(other => `${text} lies on ${other.text}`))
      boxes.push(box)
    }
  }

  for (const bar of root.querySelectorAll('rect:not([fill^="url"])'))
    boxes.push({ ...bar.getBoundingClientRect().toJSON(), text: 'a bar' })
  while (walker.nextNode()) {
    if (walker.currentNode.data.trim() && walker.currentNode.parentElement.checkVisibility() && !walker.currentNode.parentElement.closest('[aria-hidden="true"], textarea'))
      inspect(walker.currentNode)
  }
  return boxes.length > 0 ? faults : ['no text at all']
}
