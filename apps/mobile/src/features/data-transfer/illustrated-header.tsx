import type { ReactNode } from 'react';
import { QuestionHeader } from '../../ui/headers';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';

interface IllustratedHeaderProps {
  illustration: number;
  title: string;
  hint: string;
}

export function IllustratedHeader({ illustration, ...header }: IllustratedHeaderProps): ReactNode {
  return (
    <Column>
      <Illustration source={illustration} size={64} />
      <QuestionHeader {...header} />
    </Column>
  );
}
