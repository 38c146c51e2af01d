import {fireEvent} from '@testing-library/react-native';

const SURFACE_PAGE_POSITION = {x: 16, y: 150};

/** Fires a responder event for one finger at `x` and `y`, measured from the top left of `surface`. */
export function fireTouch(surface, eventName, {x, y, identifier = 0}) {
  const pagePosition = {pageX: SURFACE_PAGE_POSITION.x + x, pageY: SURFACE_PAGE_POSITION.y + y};
  const touch = {identifier, locationX: x, locationY: y, ...pagePosition};
  fireEvent(surface, eventName, {nativeEvent: {changedTouches: [touch]}});
}

export function drawStroke(surface, points) {
  fireTouch(surface, 'responderGrant', points[0]);
  points.slice(1).forEach(point => fireTouch(surface, 'responderMove', point));
  fireTouch(surface, 'responderEnd', points.at(-1));
}
