import {useState} from 'react';

/** @returns {[{width: number, height: number}, Function]} A view's size, zero at first, and its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState({width: 0, height: 0});

  function handleLayout(event) {
    const {width, height} = event.nativeEvent.layout;
    setSize({width, height});
  }

  return [size, handleLayout];
}
