// A browser scrolls even a view with hidden overflow, to reveal an element that gets the focus.
// A phone only clips.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTo(0, 0);
    }
  },
  { capture: true },
);
