import {convertContact} from '../convertContact';

function convertValues(values) {
  const cells = Object.entries({name: ['Mara'], ...values}).flatMap(([field, texts]) =>
    texts.map(text => ({field, title: '', text})),
  );
  return convertContact({number: 2, cells}, '2027-01-10');
}

test.each(['447700900143.0', '4.47700900143E+11', '447,700,900,143', '４４７７００９００１４３'])(
  'restores the digits of the phone %s',
  phone => {
    expect(convertValues({phone: [phone]}).fields).toMatchObject({phone: '447700900143', notes: null});
  },
);

test('moves a phone that a spreadsheet rounded into the notes', () => {
  expect(convertValues({phone: ['4.47701E+11']}).fields).toMatchObject({phone: null, notes: 'Phone: 4.47701E+11'});
});

test('moves a second email into the notes', () => {
  const {fields} = convertValues({email: ['a@example.com; b@example.com']});

  expect(fields).toMatchObject({email: 'a@example.com', notes: 'Email: b@example.com'});
});

test('does not split one email at a comma', () => {
  expect(convertValues({email: ['mara,vint@example.com']}).fields.email).toBe('mara,vint@example.com');
});

test('does not repeat the same phone in the notes', () => {
  expect(convertValues({phone: ['+44 7700 900142', '07700900142']}).fields.notes).toBeNull();
});

test('moves an unknown eye shape into the notes', () => {
  expect(convertValues({eyeShape: ['Big']}).fields).toMatchObject({notes: 'Eye shape: Big'});
});

test.each(['2026-02-30', '2999-01-01'])('does not use %s as the date of the allergy check', date => {
  expect(convertValues({allergyCheckedDate: [date]}).fields.allergyCheckedDate).toBeNull();
});

test('truncates a name at 80 code points and reports it', () => {
  expect(convertValues({name: ['🌸'.repeat(81)]})).toMatchObject({
    fields: {name: '🌸'.repeat(80)},
    truncatedFields: ['name'],
  });
});

test('keeps an extra phone when the notes are truncated', () => {
  const {fields} = convertValues({phone: ['555-0100', '555-0101'], notes: ['a'.repeat(2000)]});

  expect(fields.notes).toContain('Phone: 555-0101');
});

test('finds an allergy in the part of a note that is truncated', () => {
  const {fields} = convertValues({notes: [`${'a'.repeat(2000)}. Allergic to latex`]});

  expect(fields.allergyDetails).toBe('Allergic to latex');
});
