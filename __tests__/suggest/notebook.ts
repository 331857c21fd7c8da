export const tagged = (tags: string, body: string) =>
  `---\ntags: [${tags}]\n---\n${body}\n`;

/** A small library on three subjects, titled in sentence case. */
export const NOTEBOOK: Record<string, string> = {
  'Kitchen/Sourdough, first try.md': tagged(
    'baking, sourdough',
    'The starter was sluggish and the dough barely rose. Dense crumb, pale crust. Next time a warmer kitchen and more water.',
  ),
  'Kitchen/Feeding the starter.md': tagged(
    'baking, sourdough',
    'Equal weights of flour and water every morning. The starter doubles in six hours, and keeps for a week in the fridge.',
  ),
  'Kitchen/Shaping a round loaf.md': tagged(
    'baking, sourdough',
    'Fold the dough to the middle, flip it and drag it until the skin is tight. The loaf then rests in a floured basket.',
  ),
  'Kitchen/Steam in the oven.md': tagged(
    'baking',
    'A lidded pot traps steam, so the crust stays soft while the loaf springs. Take the lid off after twenty minutes in the oven.',
  ),
  'Kitchen/Weeknight focaccia.md': tagged(
    'baking, quick-meals',
    'A wet dough with plenty of olive oil, dimpled and baked in a hot oven. Rosemary and flaky salt on top.',
  ),
  'Kitchen/Lentil soup.md': tagged(
    'quick-meals',
    'Red lentils, an onion, cumin and a lemon. Simmer for twenty minutes and blend half of the soup.',
  ),
  'Trips/Lisbon in May.md': tagged(
    'travel, plans',
    'Three days on foot. Book the night train and a hotel near the station before the end of the month.',
  ),
  'Trips/Sleeper trains of Europe.md': tagged(
    'travel',
    'The night train to Vienna leaves the station at eight. A ticket for a couchette costs less than a hotel.',
  ),
  'Trips/Packing for a week.md': tagged(
    'travel',
    'One bag: passport, ticket, two shirts and a rain jacket. The hotel has towels.',
  ),
  'Spaced repetition.md': tagged(
    'learning, memory',
    'Review a card just before you would forget it. Each review flattens the forgetting curve, so the intervals grow.',
  ),
  'Active recall.md': tagged(
    'learning, memory',
    'Close the book and answer from memory. A failed attempt to recall a card teaches more than a second reading.',
  ),
  'Portuguese verbs.md': tagged(
    'learning',
    'Ten verbs a day as flash cards, with a review each evening. The past tense is irregular in all the useful ones.',
  ),
  'Raised beds.md': tagged(
    'garden, plans',
    'Two beds by the south wall for tomatoes and beans. Order the compost and the seeds in February.',
  ),
};

export const BREAD =
  'Overnight sourdough is worth the wait. I raised the water to 78% and gave the dough a cold night in the fridge.\n\nThe cold proof gave the loaf an open crumb and a blistered crust. Overnight sourdough also fits a working day, since the slow fermentation needs no watching.\n';

export const TRIP =
  'The night train to Prague leaves from the main station at ten. I have a ticket for the night train, but no hotel in Prague yet.\n';
