import { findKeyword } from './find-keyword';

test.each([
  ['Team LUNCH', 'lunch'],
  ['Déjeuner d’équipe', 'dejeuner'],
  ['Weekly  1:1', 'weekly 1:1'],
  ['[hold] Offsite', '[hold]'],
  ['部门午餐会', '午餐'],
  ['Team stand-up', 'Stand up'],
  ['Team stand-up', 'standup'],
  ['Team standup', 'stand-up'],
  ['Straßenfest', 'strassenfest'],
])('finds in %j the keyword %j', (title, keyword) => {
  expect(findKeyword(title, ['unrelated', keyword])).toBe(keyword);
});

test.each([
  ['Quarterly planning', 'art'],
  ['Lunchtime talk', 'lunch'],
  ['Review', '.*'],
  ['Review', ' '],
])('does not find in %j the keyword %j', (title, keyword) => {
  expect(findKeyword(title, [keyword])).toBeNull();
});
