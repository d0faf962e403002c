const everyDay = (open, close) =>
  Object.fromEntries([1, 2, 3, 4, 5, 6, 7].map(day => [day, {open, close}]));

const branch = (id, name, lat, fields = {}) => ({
  id,
  name,
  lat,
  lng: 76.9455,
  hours: everyDay('07:00', '22:00'),
  closedDates: [],
  photoUrls: [],
  active: true,
  ...fields,
});

export const MEDEU = branch('medeu', 'Медеу', 43.24);

export const ALATAU = branch('alatau', 'Алатау', 43.3, {
  hours: everyDay('07:00', '12:00'),
});

export const TURKSIB = branch('turksib', 'Турксиб', 43.26);

export const SHUT = branch('shut', 'Бостандык', 43.2, {active: false});

export const BRANCHES = [MEDEU, TURKSIB, SHUT, ALATAU];
