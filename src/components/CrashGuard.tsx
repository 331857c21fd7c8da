import { Component, type ReactNode } from 'react';
import i18n from '../locales/i18n';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  children: ReactNode;
}

/** Stands in for whatever failed to draw below it, and offers to draw it again. */
export default class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        failure
        icon="circle-alert"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
      >
        <Button
          label={i18n.t('common.retry')}
          onPress={() => this.setState({ crashed: false })}
        />
      </EmptyState>
    );
  }
}
