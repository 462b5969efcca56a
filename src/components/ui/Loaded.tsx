import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useWording } from '../../context/wording';
import { radius } from '../../theme';
import { ReadFailure } from './Notice';

interface PlaceholderProps {
  height: number;
}

/** A block in the place of content that is on its way. */
export function Placeholder({ height }: PlaceholderProps) {
  const { colors } = useAppearance();
  const { t } = useWording();
  const style = { height, borderRadius: radius.field, backgroundColor: colors.neutral };
  return <View accessible role="progressbar" aria-label={t('common.loading')} style={style} />;
}

interface LoadedProps<T> extends PlaceholderProps {
  read: Pick<UseQueryResult<T>, 'data' | 'isError' | 'refetch'>;
  children(data: T): ReactNode;
}

/** The result of a read, or its loading or failed state. */
export function Loaded<T>({ read, height, children }: LoadedProps<T>) {
  if (read.isError) return <ReadFailure onRetry={read.refetch} />;
  return read.data === undefined ? <Placeholder height={height} /> : children(read.data);
}
