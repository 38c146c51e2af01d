import {createEmitter} from '../../js/utilities/createEmitter';

export function createFakeBackButton() {
  const {subscribe, emit} = createEmitter();
  return {interceptPresses: subscribe, exitApp() {}, emitPress: emit};
}
