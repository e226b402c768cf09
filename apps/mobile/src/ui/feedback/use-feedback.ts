import { usePlatform } from '../../platform/platform-context';
import { useToast } from './toast-store';

/** Returns a function that confirms a saved action with a haptic and a toast. */
export function useSuccessFeedback(): (text: string) => void {
  const { haptics } = usePlatform();
  const showToast = useToast();

  return (text) => {
    haptics.playFeedback('success');
    showToast({ tone: 'success', text });
  };
}

/** Returns a function that reports a refused or failed action with a haptic and a toast. */
export function useFailureFeedback(): (text: string) => void {
  const { haptics } = usePlatform();
  const showToast = useToast();

  return (text) => {
    haptics.playFeedback('error');
    showToast({ tone: 'danger', text });
  };
}
