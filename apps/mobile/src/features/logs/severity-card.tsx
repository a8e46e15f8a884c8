import { getSeverityName, MAX_SEVERITY } from '@pcos/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface SeverityCardProps {
  symptomName: string;
  severity: number;
  onChange: (severity: number) => unknown;
}

export function SeverityCard({ symptomName, severity, onChange }: SeverityCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{symptomName}</Text>
        <Text variant="caption" color="textMuted" style={styles.severityName}>
          {getSeverityName(severity)}
        </Text>
      </Row>
      <Row gap="xs" role="radiogroup" aria-label={`${symptomName} severity`}>
        {range(1, MAX_SEVERITY + 1).map((level) => (
          <Touchable
            key={level}
            label={`${symptomName}: ${level}, ${getSeverityName(level)}`}
            role="radio"
            aria-checked={level === severity}
            onPress={() => onChange(level)}
            style={[styles.level, level === severity && styles.selected]}
          >
            <Text variant="bodyStrong" color={level === severity ? 'surface' : 'luteal'} isCentered>
              {level}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  severityName: { flexShrink: 0 },
  level: { flex: 1, borderRadius: RADII.tile, backgroundColor: colors.lutealContainer },
  selected: { backgroundColor: colors.luteal },
}));
