import {Component} from 'react';
import {strings} from '../strings';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Shows the crash screen when a child throws while rendering, and reports to the `logger` prop. */
export class ErrorBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    this.props.logger.logError('render', error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    const {title, message, action} = strings.common.crash;
    return (
      <Screen>
        <EmptyState icon="emoticon-sad-outline" tone="warning" title={title} message={message}>
          <Button label={action} icon="refresh" onPress={() => this.setState({hasCrashed: false})} />
        </EmptyState>
      </Screen>
    );
  }
}
