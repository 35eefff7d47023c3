/** What every FlashList here is given. */
export const LONG_LIST = {
  // The phones' default. A browser's is twice that, which doubles what a list draws when it opens.
  drawDistance: 250,
  // Every other frame: the rows are drawn far enough ahead, and each report can render the list again.
  scrollEventThrottle: 30,
  maintainVisibleContentPosition: { disabled: true },
};
