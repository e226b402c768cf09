import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../layout/Box';
import { ListSkeleton } from './Skeleton';
import { StateView } from './StateView';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  errorTitle?: string;
  /** Set it on a screen that docks its own main action below the error state. */
  isErrorCompact?: boolean;
  children: (data: Data) => ReactNode;
}

interface LoadErrorViewProps {
  title?: string;
  isCompact: boolean;
  onRetry: () => void;
}

function LoadErrorView({ title, isCompact, onRetry }: LoadErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration="error"
      isCompact={isCompact}
      title={title ?? t('common.loadFailed')}
      hint={t('common.loadFailedHint')}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
  isErrorCompact = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <LoadErrorView title={errorTitle} isCompact={isErrorCompact} onRetry={() => void query.refetch()} />;
  return (
    <Column isFlexible style={{ overflow: 'hidden' }}>
      {skeleton}
    </Column>
  );
}
