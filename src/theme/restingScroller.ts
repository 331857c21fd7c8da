/** Props for a list that stands beside the editor. See `[data-resting]` in web/page.css. */
export const restingScroller = { dataSet: { resting: '' } } as object;
