import {formatCount} from './formatCount';

export const photos = {
  title: 'Photos',
  photo: 'Photo',
  formatFraction: (count, total) => `${count} of ${total}`,
  formatPhotoCount: count => formatCount(count, 'photo'),
  formatPosition: (position, total) => `Photo ${position} of ${total}`,
  formatLimitReached: limit => `A set holds up to ${limit} photos. Remove one to add another.`,
  formatImportFailure: count =>
    `${formatCount(count, 'photo')} couldn’t be added. Check your storage or try a different one.`,
  formatImportOverflow: (count, limit) =>
    `A set holds up to ${limit} photos, so ${count} ${count === 1 ? 'was' : 'were'} left out.`,
  openSettings: 'Open Settings',
  thumbnailStates: {
    pending: 'waiting to upload',
    failed: 'couldn’t upload',
    unavailable: 'not on this phone yet',
  },
  formatUploadFailure: count => (count === 1 ? 'Couldn’t upload' : `Couldn’t upload ${count} photos`),
  uploadErrors: {
    invalid_photo: 'This file is damaged. Delete it and add the photo again.',
    payload_too_large: 'This file is too large. Delete it and add the photo again.',
    photo_limit_exceeded: 'There’s no room for more photos. Delete another one, and this uploads by itself.',
    file_missing: 'The file is no longer on this phone.',
  },
  transientUploadErrors: {
    server_error: 'The server isn’t taking photos right now. Still saved on this phone.',
    network_error: 'The server can’t be reached. Still saved on this phone.',
    timeout: 'The connection is too slow. Still saved on this phone.',
    storage_failed: 'This phone’s storage failed. Free up some space and retry.',
  },
  downloadErrors: {
    server_error: 'The server couldn’t send this photo just now.',
    network_error: 'Not on this phone yet, and the server can’t be reached.',
    timeout: 'The connection is too slow to download this photo.',
    invalid_response: 'The network sent something else instead of the photo. This Wi-Fi may need a sign-in.',
    record_not_found: 'The server doesn’t have this photo.',
    storage_failed: 'This photo couldn’t be stored. Free up some space on this phone.',
  },
  field: {
    camera: 'Camera',
    library: 'Library',
    adding: 'Adding photo',
    remove: 'Remove photo',
    keep: 'Keep photo',
    pickerFailed: 'Couldn’t get those photos from your library. Try again.',
  },
  camera: {
    title: 'Camera',
    preview: 'Camera preview',
    hint: 'Tap the lashes to focus',
    full: 'This set is full',
    interrupted: 'Paused while another app uses the camera',
    shutter: 'Take photo',
    torch: 'Torch',
    zoom: 'Zoom',
    lastPhoto: 'Last photo',
    formatZoom: zoom => `${Number(zoom.toFixed(1))}×`,
    formatCapacity: (count, limit) => `${count} of ${limit} photos`,
    captureFailed: 'That photo wasn’t saved. Check your storage and take it again.',
    backToSet: 'Back to the set',
    denied: {
      title: 'Allow the camera',
      message:
        'Lashfolio needs it to photograph your work. Photos stay inside the app, and you can save this set without them.',
    },
    missing: {
      title: 'No camera found',
      message: 'This device has no back camera. You can still add photos from your library.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
  viewer: {
    save: 'Save',
    compare: 'Compare',
    share: 'Share',
    delete: 'Delete',
    saved: 'Saved to your photo library',
    saveFailed: 'Couldn’t save to your photo library. Free up some storage and try again.',
    shareFailed: 'Couldn’t share this photo. Try again.',
    formatFileName: date => `Lashes-${date}.jpg`,
    pending: 'Saved on this phone, waiting to upload',
    previewOnly: 'Showing a preview',
    readFailed: 'Couldn’t open these photos',
    saveDenied: {
      title: 'Allow saving to your library',
      message:
        'Lashfolio needs access to put a copy of this photo in your photo library. You can turn it on in Settings.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    },
    deleteConfirmation: {
      title: 'Delete this photo?',
      message: 'This deletes it from the set on all your devices. It can’t be undone.',
      confirmLabel: 'Delete photo',
      cancelLabel: 'Keep photo',
    },
  },
  compare: {
    title: 'Compare',
    panes: 'Photo to replace',
    formatCandidate: (date, position) => `${date}, photo ${position}`,
    hints: {
      column: ['Choose the top photo', 'Choose the bottom photo'],
      row: ['Choose the left photo', 'Choose the right photo'],
    },
    empty: {title: 'Nothing to compare yet', message: 'Add a photo to any of this client’s sets to see two together.'},
  },
};
