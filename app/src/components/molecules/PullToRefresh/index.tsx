import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/hooks/theme';

type Props = Omit<RefreshControlProps, 'onRefresh' | 'refreshing'> & {
  onRefresh: () => unknown;
};

/** Spins only for a pull, until what `onRefresh` returns has settled. */
export default function PullToRefresh({ onRefresh, ...rest }: Props) {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  return (
    <RefreshControl
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
      tintColor={palette.primary}
      {...rest}
      onRefresh={async () => {
        setRefreshing(true);
        await Promise.allSettled([onRefresh()]);
        setRefreshing(false);
      }}
      refreshing={refreshing}
    />
  );
}
