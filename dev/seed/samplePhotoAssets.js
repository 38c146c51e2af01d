/** The bundler's references to the sample photos, by photo index. */
export const SAMPLE_PHOTO_ASSETS = [
  require('./photos/set-photo-1.jpg'),
  require('./photos/set-photo-2.jpg'),
  require('./photos/set-photo-3.jpg'),
  require('./photos/set-photo-4.jpg'),
  require('./photos/set-photo-5.jpg'),
  require('./photos/set-photo-6.jpg'),
  require('./photos/set-photo-7.jpg'),
  require('./photos/set-photo-8.jpg'),
  require('./photos/form-photo-1.jpg'),
  require('./photos/form-photo-2.jpg'),
];
