import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { forgetFailedReads } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollArea } from '../ui/Screen';

/** Keeps a fault in one section from taking down the screen around it. */
export class Boundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  retry = () => {
    forgetFailedReads();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ScrollArea>
        <Notice
          tone="red"
          icon={CircleAlert}
          title={t('common.fault.title')}
          message={t('common.fault.message')}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={this.retry} />
        </Notice>
      </ScrollArea>
    );
  }
}
