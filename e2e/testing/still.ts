/** Runs in the page: settles once ten frames in a row have moved and faded nothing. */
const UNTIL_STILL = `(async () => {
  const layout = () => [...document.querySelectorAll('div')]
    .map(box => box.getBoundingClientRect().top + ' ' + box.offsetHeight + ' ' + box.style.opacity)
    .join();
  for (let same = 0, last; same < 10; ) {
    await new Promise(requestAnimationFrame);
    const next = layout();
    same = next === last ? same + 1 : 0;
    last = next;
  }
})()`;

/** Until a sheet has slid to its place, and a verdict has arrived. */
export const untilStill = page => page.evaluate(UNTIL_STILL);
