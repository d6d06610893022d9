/**
 * Runs in the page. Lists the visible text under `root` that is cut off, leaves its frame, or lies on other text or
 * across the edge of a mark. A frame is the nearest ancestor that matches `frames`, or else `root`. `spare` is the
 * share of a line's box that must stay free.
 */
export function findTextFaults(root, { frames, smallest = 0, spare = 0, mayShorten = false, scrolls = false }) {
  const ICON = /\p{Private_Use}/u
  const faults = []
  const boxes = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  const isCut = element =>
    element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight * 1.1 + 1
  const crosses = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5
    && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5

  const outer = { ...root.getBoundingClientRect().toJSON(), ...(scrolls && { top: -Infinity, bottom: Infinity }) }

  const marks = [...root.querySelectorAll('path, rect:not([fill^="url"])')]
    .filter(mark => mark.checkVisibility())
    .map(mark => [mark, mark.getScreenCTM().inverse()])

  // A date may lie wholly on its disc.
  function crossesMark({ left, right, top, bottom }) {
    const points = [0, 0.25, 0.5, 0.75, 1].flatMap(across =>
      [0, 0.5, 1].map(down => new DOMPoint(left + (right - left) * across, top + (bottom - top) * down)),
    )
    return marks.some(
      ([mark, matrix]) => new Set(points.map(point => mark.isPointInFill(point.matrixTransform(matrix)))).size > 1,
    )
  }

  function isTight(line) {
    const range = document.createRange()
    range.selectNodeContents(line)
    return range.getBoundingClientRect().width > line.getBoundingClientRect().width * (1 - spare)
  }

  // A space may hang past the end of its line, so only words are measured.
  function wordBoxes(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap((word) => {
      const range = document.createRange()
      range.setStart(node, word.index)
      range.setEnd(node, word.index + word[0].length)
      return [...range.getClientRects()]
    })
  }

  function inspectSize({ parentElement: element, data: text }) {
    if (Number.parseFloat(getComputedStyle(element).fontSize) < smallest)
      faults.push(`too small: ${text}`)
    if (spare > 0 && isTight(element.closest('div')))
      faults.push(`no room to spare: ${text}`)
  }

  function inspect(node) {
    const element = node.parentElement
    const text = node.data
    const style = getComputedStyle(element)
    inspectSize(node)
    if (style.overflowX !== 'visible' && isCut(element))
      return mayShorten && style.webkitLineClamp !== 'none' ? undefined : faults.push(`cut off: ${text}`)

    const frame = element.closest(frames)?.getBoundingClientRect() ?? outer
    const earlier = [...boxes]
    for (const { left, right, top, bottom, height } of wordBoxes(node)) {
      // A line's box is taller than its letters.
      const box = {
        text,
        left,
        right,
        top: top + height * 0.19,
        bottom: bottom - height * (/[gjpqy,]/.test(text) ? 0.06 : 0.19),
      }
      if (Math.max(frame.left - left, right - frame.right, frame.top - box.top, box.bottom - frame.bottom) > 1)
        faults.push(`out of its frame: ${text}`)
      if (crossesMark(box))
        faults.push(`${text} lies on a mark`)
      faults.push(...earlier.filter(other => crosses(box, other)).map(other => `${text} lies on ${other.text}`))
      boxes.push(box)
    }
  }

  while (walker.nextNode()) {
    if (
      walker.currentNode.data.trim()
      && walker.currentNode.parentElement.checkVisibility()
      && !walker.currentNode.parentElement.closest('[aria-hidden="true"]:not([dir]), textarea')
      && !ICON.test(walker.currentNode.data)
    ) {
      inspect(walker.currentNode)
    }
  }
  return boxes.length > 0 ? faults : ['no text at all']
}
