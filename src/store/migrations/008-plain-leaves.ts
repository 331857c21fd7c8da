// A leaf is spelled with plain spaces, quotes and hyphens.

const SIGNS = [
  [0xa0, 32],
  [0x202f, 32],
  [0x2018, 39],
  [0x2019, 39],
  [0x201c, 34],
  [0x201d, 34],
  [0x2013, 45],
  [0x2014, 45],
];

const plain = SIGNS.reduce(
  (text, [from, to]) => `replace(${text}, char(${from}), char(${to}))`,
  'leaf',
);

export default ['names', 'links', 'attachments', 'media_uses'].map(
  table =>
    `UPDATE OR REPLACE ${table} SET leaf = ${plain} WHERE leaf <> ${plain}`,
);
