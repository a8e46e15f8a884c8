import { MIN_FACT_DAY_COUNT } from '@pcos/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Skeleton } from '../../../ui/skeleton';
import type { DiscoveryState } from './use-discoveries';

const CARD_HEIGHT = 220;

/** Says why there is no discovery to show. */
export function DiscoveryPlaceholder({ state }: { state: DiscoveryState }): ReactNode {
  switch (state.status) {
    case 'loading':
      return <Skeleton height={CARD_HEIGHT} />;
    case 'offline':
      return <Banner icon={CloudOff} message="Discoveries will appear when you're back online." />;
    case 'failed':
      return (
        <Banner
          icon={CircleAlert}
          message="We couldn't load your discoveries."
          action={{ label: 'Retry', onPress: state.retry }}
        />
      );
    case 'ready':
      return (
        <Banner
          icon={Sparkles}
          tone="luteal"
          message={`Discoveries start after about ${MIN_FACT_DAY_COUNT} days of logging.`}
        />
      );
  }
}
