/** Monday, 19:00 in the club. */
export const NOW = Date.parse('2030-03-04T19:00:00+05:00');
