import {getPrefillFromQuery} from '../parseQuery';

test.each([
  [' Noor Haddad ', {name: 'Noor Haddad'}],
  ['Anne-Marie', {name: 'Anne-Marie'}],
  ['A.J.', {name: 'A.J.'}],
  ['555.555.0100', {phone: '555-555-0100'}],
  ['noor@example.com', {email: 'noor@example.com'}],
  ['@noor', {handle: 'noor'}],
  ['noor.lashes', {handle: 'noor.lashes'}],
  ['https://www.tiktok.com/@noor', {handle: 'tiktok.com/@noor'}],
])('"%s" prefills %j', (query, expectedFields) => {
  expect(getPrefillFromQuery(query)).toEqual(expectedFields);
});
