import type { ReactNode } from 'react';
import { DateOrderStep } from './date-order-step';
import { PreviewStep } from './preview-step';
import { SourceStep } from './source-step';
import { useImportSource } from './use-import-source';

export function ImportScreen(): ReactNode {
  const source = useImportSource();
  const { result, clearResult, answerDateQuestion } = source;
  if (result === null) return <SourceStep source={source} />;
  if (result.kind === 'preview') return <PreviewStep preview={result} onBack={clearResult} />;
  return <DateOrderStep question={result} onAnswer={answerDateQuestion} onBack={clearResult} />;
}
