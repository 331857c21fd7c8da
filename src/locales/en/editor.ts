export default {
  date: { choose: 'Choose a day', clear: 'Clear {{label}}' },
};
