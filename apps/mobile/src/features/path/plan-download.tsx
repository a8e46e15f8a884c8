import type { ReactNode } from 'react';
import { Skeleton } from '../../ui/skeleton';
import { TYPOGRAPHY } from '../../ui/tokens';
import { DownloadStatus } from '../library';

const CARD_HEIGHT = 210;
const HEADING_HEIGHT = TYPOGRAPHY.section.lineHeight;

/** The outline of a plan while its content downloads, or why the download failed. */
export function PlanDownload(): ReactNode {
  return (
    <DownloadStatus
      skeleton={
        <>
          <Skeleton height={CARD_HEIGHT} />
          <Skeleton height={HEADING_HEIGHT} width="30%" />
          <Skeleton height={CARD_HEIGHT} />
          <Skeleton height={HEADING_HEIGHT} width="55%" />
          <Skeleton height={CARD_HEIGHT} />
        </>
      }
    />
  );
}
