import {listSuggestions} from '../partials/Suggestions';

const RECENT_VALUES = ['Wispy cat', 'Soft doll', 'Cat'];

test('an empty field suggests every recent value', () => {
  expect(listSuggestions(RECENT_VALUES, '')).toEqual(['Wispy cat', 'Soft doll', 'Cat']);
});

test('typed text narrows the suggestions', () => {
  expect(listSuggestions(RECENT_VALUES, 'CA')).toEqual(['Wispy cat', 'Cat']);
});

test('a field that holds a recent value has no suggestions', () => {
  expect(listSuggestions(RECENT_VALUES, 'Cat')).toEqual([]);
});
