// Runs in the page: what a person with poor sight or a large thumb could not read or reach.
export function layoutFaults() {
  const faults = [];
  const isShown = (element) => !element.closest('[inert], noscript') && element.checkVisibility();
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrolls = (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  const CONTROLS = 'button, input, textarea, [role=radio], [role=checkbox], [role=switch]';

  /** Whether a box leaves its control, or anything that clips it. Down a scrolling view it may. */
  function isCut(box, from) {
    let mayOverflowDown = false;
    for (let element = from; element; element = element.parentElement) {
      mayOverflowDown ||= scrolls(element);
      if (getComputedStyle(element).overflowX === 'visible' && !element.matches(CONTROLS)) continue;
      const frame = element.getBoundingClientRect();
      if (box.left < frame.left - 1 || box.right > frame.right + 1) return true;
      // A line's box is taller than its ink.
      const slack = Math.min(box.height / 5, 12);
      if (!mayOverflowDown && (box.top < frame.top - slack || box.bottom > frame.bottom + slack)) return true;
    }
    return false;
  }

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 43.9) faults.push(`small: ${nameOf(control)}`);
    if (isCut(box, control.parentElement)) faults.push(`out of reach: ${nameOf(control)}`);
    if (control.matches('input') && control.scrollWidth > control.clientWidth + 1)
      faults.push(`hidden text: ${nameOf(control)}`);
  }
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: text } = texts;
    const range = document.createRange();
    // Word by word, since the space at the end of a line hangs outside it.
    for (const word of isShown(text.parentElement) ? text.data.matchAll(/\S+/g) : []) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      if (isCut(range.getBoundingClientRect(), text.parentElement)) faults.push(`clipped: ${word[0]}`);
      if (/^([a-z]+|[\d.]+)$/i.test(word[0]) && range.getClientRects().length > 1)
        faults.push(`broken: ${word[0]}`);
    }
  }
  for (const view of [...document.querySelectorAll('div')].filter((div) => scrolls(div) && isShown(div))) {
    if (view.scrollHeight > view.clientHeight && view.clientHeight < 120)
      faults.push(`cramped: ${nameOf(view)}`);
  }
  return faults;
}
