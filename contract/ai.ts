/** The most note text that one AI request carries, in UTF-16 code units (`text.length`). */
export const AI_TEXT_LIMIT = 20_000;

/** The longest time-out that an operator can give the model. The app waits a little longer, so that the server's answer comes first. */
export const AI_LONGEST_WAIT_SECONDS = 280;
