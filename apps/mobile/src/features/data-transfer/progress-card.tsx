import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function ProgressCard({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text color="textMuted">{`${Math.floor(progress * 100)}%`}</Text>
      </Row>
      <ProgressBar label={label} progress={progress} />
      <Text variant="caption" color="textMuted">
        Keep the app open until it finishes.
      </Text>
    </Card>
  );
}
