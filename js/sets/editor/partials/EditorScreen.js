import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {strings} from '../../../strings';

export function EditorScreen({client, isNew, actions, children}) {
  const {newTitle, editTitle} = strings.sets.editor;
  return (
    <Screen>
      <ScreenHeader isModal title={isNew ? newTitle : editTitle} subtitle={client?.name} actions={actions} />
      {children}
    </Screen>
  );
}
