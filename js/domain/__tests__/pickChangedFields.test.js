import {pickChangedFields} from '../pickChangedFields';

test('an equal copy of the map is not a change', () => {
  const savedFields = {map: {zones: [], strokes: []}, glue: ''};

  expect(pickChangedFields({map: {zones: [], strokes: []}, glue: 'Clear'}, savedFields)).toEqual({glue: 'Clear'});
});
