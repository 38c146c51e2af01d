import {createLashShapes} from '../../lashMap/geometry/lashShapes';
import {applyPreset} from '../../lashMap/presets';
import {LIGHT_MAP_COLORS} from '../../theme/lashMapColors';
import {renderClientRecord} from '../renderClientRecord';

const MARKUP = '"></style></title><script>alert(1)</script>';
const LASH_SET = {date: '2026-12-27', type: 'hybrid'};

function renderRecord({client, lashSets = [], patchTests = [], formPhotoUris = [], ...options}) {
  return renderClientRecord(
    {client: {name: 'Mara Vint', ...client}, history: {lashSets, patchTests}, formPhotoUris},
    {today: '2027-01-10', fontDirectoryUrl: './', ...options},
  );
}

function renderRecordText(record) {
  const [, body] = renderRecord(record).split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}

test('lists the contact details', () => {
  const client = {phone: '+44 7700 900142', email: 'mara@example.com', handle: 'mara.v'};
  expect(renderRecordText({client})).toContain('Phone +44 7700 900142 Email mara@example.com Social handle @mara.v');
});

test.each([
  [{hasAllergy: true, allergyDetails: 'Latex'}, 'Allergy Latex'],
  [{hasAllergy: true}, 'Allergy No details recorded.'],
  [{allergyCheckedDate: '2026-09-14'}, 'No known allergies · asked 14 Sep 2026'],
  [{}, 'Allergies not checked'],
  [{hasAllergy: false, allergyDetails: 'Tape'}, 'Recorded earlier, with the warning now off: Tape'],
])('the allergy status of %j is "%s"', (client, expectedText) => {
  expect(renderRecordText({client})).toContain(expectedText);
});

test('omits the personal notes about the client', () => {
  expect(renderRecord({client: {notes: 'Getting divorced'}})).not.toContain('Getting divorced');
});

test('omits the notes of a set', () => {
  expect(renderRecord({lashSets: [{...LASH_SET, notes: 'Talks a lot'}]})).not.toContain('Talks a lot');
});

test('includes the personal notes on request', () => {
  expect(renderRecordText({client: {notes: 'Pays cash'}, includesClientNotes: true})).toContain('Notes Pays cash');
});

test('is headed by the studio name', () => {
  expect(renderRecordText({studioName: 'Wren Lashes'})).toMatch(/^ Wren Lashes Client record/);
});

test('lists the consultation', () => {
  const client = {healthConditions: ['contact_lenses'], birthDate: '1995-04-03', consentDate: '2026-09-11'};
  expect(renderRecordText({client})).toMatch(/Consultation .*Contact lenses .*3 Apr 1995 Consent signed 11 Sep 2026/);
});

test('lists a reaction in place of "No known allergies"', () => {
  const lashSets = [{...LASH_SET, glue: 'Onyx 7', reactionDetails: 'Swollen lids'}];
  expect(renderRecordText({client: {allergyCheckedDate: '2026-09-14'}, lashSets})).toContain(
    'No allergy warning is turned on Reactions Reacted to the set of 27 Dec 2026, with Onyx 7: Swollen lids',
  );
});

test('embeds a form photo', () => {
  expect(renderRecord({formPhotoUris: ['data:image/jpeg;base64,/9j/']})).toContain('src="data:image/jpeg;base64,/9j/"');
});

test('says when a form photo could not be read', () => {
  expect(renderRecordText({formPhotoUris: [null]})).toContain('1 photo could not be included.');
});

test('lists each patch test', () => {
  const patchTests = [{date: '2026-09-14', result: 'reacted', productName: 'Black glue', notes: 'Red lids'}];
  expect(renderRecordText({patchTests})).toContain('14 Sep 2026 Reacted Black glue Red lids');
});

test('lists the fields of each set', () => {
  const lashSets = [{...LASH_SET, styleName: 'Wispy cat', visitType: 'infill', glueBatch: 'B-17', notes: 'Teary'}];
  expect(renderRecordText({lashSets, includesSetNotes: true})).toContain(
    '27 Dec 2026 Wispy cat Hybrid Infill Batch B-17 Notes Teary',
  );
});

test('draws a map with the geometry of the screens', () => {
  const map = applyPreset(null, 'cat', 'hybrid');
  const [lashShape] = createLashShapes(map, 'L', {variant: 'detail', colors: LIGHT_MAP_COLORS});
  expect(renderRecord({lashSets: [{...LASH_SET, map}]})).toContain(`d="${lashShape.attributes.d}"`);
});

test('lists the layers of a map', () => {
  const map = {...applyPreset(null, 'doll', 'hybrid'), fanSize: 4, classics: {thicknessMm: 0.15}};
  expect(renderRecordText({lashSets: [{...LASH_SET, map}]})).toContain(
    '4D fans · CC · 0.07 9, 10, 11, 12, 13 mm Classics · CC · 0.15 9, 10, 11, 12, 13 mm',
  );
});

test('says when there is no history', () => {
  expect(renderRecordText({})).toContain('Patch tests No patch tests recorded. Sets No sets recorded.');
});

test('shows markup in a name as text', () => {
  expect(renderRecord({client: {name: '<b>Mara</b> & Co'}})).toContain('<h1>&lt;b&gt;Mara&lt;/b&gt; &amp; Co</h1>');
});

test('no field can add an element', () => {
  const fillFields = fieldNames => Object.fromEntries(fieldNames.map(fieldName => [fieldName, MARKUP]));
  const map = {zones: [], strokes: [{color: MARKUP, width: 3, points: [[0.1, 0.1]]}]};
  const recordHtml = renderRecord({
    studioName: MARKUP,
    includesSetNotes: true,
    client: fillFields(['name', 'phone', 'email', 'handle', 'allergyDetails', 'preferences', 'healthDetails']),
    lashSets: [
      {
        ...LASH_SET,
        map,
        ...fillFields(['type', 'styleName', 'glue', 'glueBatch', 'products', 'notes', 'reactionDetails']),
      },
    ],
    patchTests: [{date: '2026-09-14', ...fillFields(['result', 'productName', 'notes'])}],
  });
  expect(recordHtml).not.toContain('<script>');
});

test('marks a set that the client reacted to', () => {
  const lashSets = [{...LASH_SET, reactionDetails: 'Swollen lids'}];

  expect(renderRecordText({lashSets})).toContain('Hybrid set Reacted');
});

test('omits a visit type that a concurrent edit left on a lift', () => {
  expect(renderRecordText({lashSets: [{...LASH_SET, type: 'lift', visitType: 'infill'}]})).not.toContain('Infill');
});
