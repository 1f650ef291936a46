import type { ReactElement } from 'react';

import { FormScroll } from '@/components/FormScroll';
import type { FindingKey } from '@/store/highPrompt';
import { effectivePriority, isClosed, isUnresolved } from '@shared/rules/lifecycle';

import { FindingActions } from './FindingActions';
import { FindingHistory } from './FindingHistory';
import { FindingSummary } from './FindingSummary';
import { HighAdvice } from './HighAdvice';
import { MissingFinding } from './MissingFinding';
import { RecheckButtons } from './RecheckButtons';
import { ReviewCard } from './ReviewCard';
import { useFinding } from './useFinding';

export function FindingDetail(key: FindingKey): ReactElement {
  const found = useFinding(key);
  if (!found) return <MissingFinding />;

  const { finding } = found;
  const isBlocking = isUnresolved(finding) && effectivePriority(finding) === 'high';
  return (
    <FormScroll
      key={finding.id}
      footer={!isClosed(finding.status) && <RecheckButtons finding={finding} />}
    >
      {finding.needsReview && <ReviewCard finding={finding} />}
      <FindingSummary {...found}>{isBlocking && <HighAdvice {...found} />}</FindingSummary>
      <FindingActions finding={finding} />
      <FindingHistory finding={finding} />
    </FormScroll>
  );
}
